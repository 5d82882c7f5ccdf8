import { startCompany } from '@sales/server/test/company'
import { expect, test, vi } from 'vitest'

import {
  followShift,
  locationDeviceFeature,
  sampling,
} from '../../src/services/deviceFeatures/location'
import { endShift, startShift } from '../../src/storage/commands/shift'
import { startPhone } from '../setup/phone'

const receiver = vi.hoisted(() => ({ isOn: false, access: 'granted' }))

vi.mock('../../src/services/device/connectivity', () => ({ onForeground: () => () => {} }))
vi.mock('../../src/services/device/location', () => ({
  getLocationAccess: async () => receiver.access,
  startLocationSampling: async () => void (receiver.isOn = true),
  stopLocationSampling: async () => void (receiver.isOn = false),
}))

test('the receiver runs only during a shift, resumes after a restart and stops on sign-out', async () => {
  const { installation } = await startCompany()
  const phone = await startPhone(installation, { live: true, features: [locationDeviceFeature] })
  const isOn = () => expect.poll(() => receiver.isOn, { timeout: 20_000 })
  await phone.signIn('agent')
  expect(receiver.isOn).toBe(false)
  await startShift(phone.workspace)
  await isOn().toBe(true)

  phone.network.setOffline(true)
  receiver.isOn = false
  await phone.relaunch()
  await isOn().toBe(true)
  phone.network.setOffline(false)

  await phone.session.signOut()
  await isOn().toBe(false)
  receiver.access = 'denied'
  await phone.signIn('agent')
  await expect.poll(() => sampling.getState().problem).toBe('denied')
  expect(receiver.isOn).toBe(false)

  receiver.access = 'granted'
  await followShift(phone.workspace)
  expect([receiver.isOn, sampling.getState().problem]).toEqual([true, null])
  await endShift(phone.workspace)
  await isOn().toBe(false)
})
