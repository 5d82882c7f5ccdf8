import { io } from 'socket.io-client'
import { onTestFinished } from 'vitest'
import { readSettings } from '../../src/config/settings'
import { startServer } from '../../src/server'
import { chatIdOf, ok, PASSWORD } from './people'
import { requestsTo } from './requests'

export const askForCode = ({ request }, login, password = PASSWORD) =>
  request('POST', '/auth/login', { login, password })

/** The first step done, with the right code and a wrong one ready to be entered on any server. */
export async function beginSignIn(installation, login) {
  const { pendingToken } = ok(await askForCode(installation, login))
  const code = installation.messenger.lastCode(chatIdOf(login))
  const enter = (typed, { request } = installation, deviceId = `phone-${login}`) =>
    request('POST', '/auth/code', { pendingToken, code: typed, deviceId })
  return { code, wrong: code === '000000' ? '000001' : '000000', enter }
}

/** Stop it before the test ends, since the first server then removes the data. */
export async function startSecondServer({ env, now }) {
  const server = await startServer(readSettings(env), { now })
  return { ...server, request: requestsTo(server.url) }
}

export async function openSocket(url, { accessToken, orgId }) {
  const socket = io(url, {
    auth: { token: accessToken, orgId },
    reconnection: false,
    forceNew: true,
    transports: ['websocket'],
  })
  onTestFinished(() => void socket.close())
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject))
  return socket
}
