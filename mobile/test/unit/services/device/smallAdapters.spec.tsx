import { Camera } from 'expo-camera'
import { setStringAsync } from 'expo-clipboard'
import { openDatabaseAsync } from 'expo-sqlite'

import { getCameraAccess, requestCameraAccess } from '../../../../src/services/device/cameraAccess'
import { copyText } from '../../../../src/services/device/clipboard'
import { openSqlite } from '../../../../src/services/device/sqlite'

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}))
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }))
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }))
jest.mock('../../../../src/services/device/deviceIdentity', () => ({ isBrowser: false }))

const permission = (status, canAskAgain) => ({
  status,
  canAskAgain,
  granted: status === 'granted',
  expires: 'never',
})

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('a camera that is %s (can ask again: %s) counts as %s', async (status, canAskAgain, access) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(permission(status, canAskAgain))
  expect(await getCameraAccess()).toBe(access)
})

test('a camera prompt that was just refused is a denial', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(permission('denied', true))
  expect(await requestCameraAccess()).toBe('denied')
})

test('a refused copy is reported', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false)
  expect(await copyText('device-1')).toBe(false)
  expect(setStringAsync).toHaveBeenCalledWith('device-1')
})

test('the database is made durable first, and a write tells how many rows it changed', async () => {
  const execAsync = jest.fn()
  const runAsync = async () => ({ changes: 2, lastInsertRowId: 7 })
  jest.mocked(openDatabaseAsync).mockResolvedValue({ execAsync, runAsync })
  const connection = await openSqlite()
  expect(execAsync).toHaveBeenCalledWith(expect.stringContaining('synchronous = FULL'))
  expect(await connection.run('delete from outbox', [])).toBe(2)
})
