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

describe('prepared reads', () => {
  /** Like expo-sqlite's, a statement has one cursor, which each run moves. */
  async function openWithStatements() {
    const statements = []
    async function prepareAsync(query) {
      let cursor
      const finalizeAsync = jest.fn(async () => {})
      async function executeAsync(parameters) {
        if (parameters[0] === 'bad') throw new Error('malformed JSON')
        cursor = parameters
        return { getAllAsync: async () => cursor }
      }
      statements.push({ query, executeAsync, finalizeAsync })
      return statements.at(-1)
    }
    jest.mocked(openDatabaseAsync).mockResolvedValue({ execAsync: jest.fn(), prepareAsync })
    const open = () => statements.filter((each) => each.finalizeAsync.mock.calls.length === 0)
    return { ...(await openSqlite()), statements, open }
  }

  test('are used again, but never by two readers at once', async () => {
    const { all, statements, open } = await openWithStatements()
    await all('select ?', [1])
    expect(await Promise.all([all('select ?', [2]), all('select ?', [3])])).toEqual([[2], [3]])
    expect([statements.length, open().length]).toEqual([2, 1])
  })

  test('are finalized once they fail or have long been unused', async () => {
    const { all, open } = await openWithStatements()
    await expect(all('select ?', ['bad'])).rejects.toThrow('malformed JSON')
    expect(open()).toEqual([])
    for (let n = 0; n < 200; n++) await all(`select ${n}`, [])
    expect(open()).toHaveLength(120)
    expect(open()[0].query).toBe('select 80')
  })
})
