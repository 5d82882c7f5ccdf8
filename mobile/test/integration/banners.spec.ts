import { startCompany } from '@sales/server/test/company'
import { expect, test, vi } from 'vitest'

import { showNotification } from '../../src/services/device/localNotifications'
import { alertsDeviceFeature } from '../../src/services/deviceFeatures/alerts'
import { findManagerThreadId } from '../../src/storage/queries/threads'
import { startPhone } from '../setup/phone'

vi.mock('../../src/services/device/connectivity', () => ({ isInForeground: () => false }))
vi.mock('../../src/services/device/localNotifications', () => ({
  showNotification: vi.fn(),
  dismissNotification: async () => {},
  prepareNotifications: async () => {},
  setAppBadge: async () => {},
}))

test('an app that runs with no screens raises a banner for a message without pulling', async () => {
  const { installation, supervisor, orgId } = await startCompany()
  const options = { live: true, features: [alertsDeviceFeature] }
  const phone = await (await startPhone(installation, options)).signIn('agent')
  await expect.poll(() => phone.workspace.socket.connected, { timeout: 30_000 }).toBe(true)
  await phone.sync()
  phone.network.fateOf = () => 'drop'

  const threadId = await findManagerThreadId(phone.workspace)
  await supervisor.post('/chat/messages', { id: 'call', orgId, threadId, text: 'Call me' })
  await expect
    .poll(() => showNotification.mock.lastCall, { timeout: 30_000 })
    .toMatchObject([{ title: 'supervisor', body: 'Call me' }])
})
