import { once } from 'node:events'
import { createServer, request as forward, type IncomingMessage } from 'node:http'
import { connect, type AddressInfo, type Socket } from 'node:net'
import { buffer } from 'node:stream/consumers'

/** What becomes of one request: `lose_reply` lets the server do the work first. */
export type Fate =
  'pass' | 'drop' | 'lose_reply' | { status: number; body: string; headers?: object }

/** The way between one phone and its server, on loopback, for a test to spoil. */
export async function startNetwork(serverUrl: string) {
  const { hostname: host, port } = new URL(serverUrl)
  const tunnels = new Set<Socket>()
  let offline = false

  const proxy = createServer(async (request, response) => {
    try {
      const body = await buffer(request)
      const path = request.url ?? ''
      const fate = offline ? 'drop' : await network.fateOf({ path, body: body.toString() })
      if (fate === 'drop') return void request.socket.destroy()
      if (typeof fate === 'object') {
        return void response.writeHead(fate.status, { ...fate.headers }).end(fate.body)
      }
      const { method, headers } = request
      const outgoing = forward({ host, port, path, method, headers, agent: false }).end(body)
      const [reply] = (await once(outgoing, 'response')) as [IncomingMessage]
      const replyBody = await buffer(reply)
      if (fate === 'lose_reply') request.socket.destroy()
      else response.writeHead(reply.statusCode, reply.headers).end(replyBody)
    } catch {
      request.socket.destroy()
    }
  })

  // Closing an idle connection just as a request goes out would be a fault that no test asked for.
  proxy.keepAliveTimeout = 0

  proxy.on('upgrade', (request, phoneSide: Socket) => {
    if (offline) return void phoneSide.destroy()
    const serverSide = connect(Number(port), host)
    const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`)
    serverSide.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`)
    phoneSide.pipe(serverSide)
    serverSide.on('data', (bytes) => network.deafSocket || phoneSide.write(bytes))
    tunnels.add(phoneSide)
    for (const side of [phoneSide, serverSide]) {
      side.setNoDelay().on('error', () => {})
      side.on('close', () => {
        tunnels.delete(phoneSide)
        phoneSide.destroy()
        serverSide.destroy()
      })
    }
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')

  const network = {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    fateOf: (_request: { path: string; body: string }): Fate | Promise<Fate> => 'pass',
    /** While true, the server hears the phone's socket but the phone hears nothing back. */
    deafSocket: false,
    dropSockets: () => tunnels.forEach((socket) => socket.destroy()),
    setOffline(value: boolean) {
      offline = value
      if (value) network.dropSockets()
    },
    async stop() {
      network.dropSockets()
      proxy.closeAllConnections()
      await once(proxy.close(), 'close')
    },
  }
  return network
}
