import { readFileSync } from 'node:fs'
import type { IncomingMessage } from 'node:http'
import { BlockList, isIP } from 'node:net'
import { createSecureContext, TLSSocket } from 'node:tls'
import type { Settings } from '../config/settings'

const isLoopback = (host: string) => /^(localhost|::1|127(\.\d{1,3}){3})$/.test(host)
const familyOf = (address: string) => (isIP(address) === 6 ? 'ipv6' : 'ipv4')

export function requireEncryption({ HOST, TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY }: Settings) {
  if (!TLS_CERT_FILE !== !TLS_KEY_FILE) throw new Error('Set both TLS_CERT_FILE and TLS_KEY_FILE')
  if (!isLoopback(HOST) && !TLS_CERT_FILE && !TRUST_PROXY) {
    throw new Error(
      `Refusing to serve ${HOST} unencrypted: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY`,
    )
  }
}

export function readCertificate({ TLS_CERT_FILE, TLS_KEY_FILE }: Settings) {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return null
  try {
    const pair = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) }
    createSecureContext(pair)
    return pair
  } catch (cause) {
    const problem = (cause as Error).message
    throw new Error(`TLS_CERT_FILE and TLS_KEY_FILE must be a PEM pair: ${problem}`, { cause })
  }
}

/** Tells the addresses that TRUST_PROXY lists from all others. */
export function proxiesOf({ TRUST_PROXY }: Settings): (address?: string) => boolean {
  const proxies = new BlockList()
  for (const entry of TRUST_PROXY?.replace('loopback', '127.0.0.0/8,::1').split(',') ?? []) {
    const [, address = '', bits] = /^([^/]+)(?:\/(\d+))?$/.exec(entry.trim()) ?? []
    const family = familyOf(address)
    const allBits = family === 'ipv6' ? 128 : 32
    if (!isIP(address) || Number(bits) > allBits) {
      throw new Error(`Bad setting TRUST_PROXY: "${entry}" is no IP address, range or "loopback"`)
    }
    proxies.addSubnet(address, Number(bits ?? allBits), family)
  }
  return (address = '') => isIP(address) > 0 && proxies.check(address, familyOf(address))
}

/** With TRUST_PROXY the port itself is plain, so nothing may come round the proxy's TLS. */
export function encryptionCheck(settings: Settings): (request: IncomingMessage) => boolean {
  if (!settings.TRUST_PROXY) return () => true
  const isProxy = proxiesOf(settings)
  return ({ socket, headers }) =>
    isProxy(socket.remoteAddress)
      ? !/\b(http|ws)\b/i.test(String(headers['x-forwarded-proto']))
      : socket instanceof TLSSocket
}
