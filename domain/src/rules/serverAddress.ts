const ADDRESS = /^(?:(https?):\/\/)?([\p{L}\d.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[\w./~-]*)?$/iu
const LOOPBACK = /^((.+\.)?localhost|127(\.\d{1,3}){3}|\[::1\])$/

export type AddressProblem = 'address_malformed' | 'address_unencrypted'

/** Reads a server's address as people type it. Plain HTTP is allowed only on this very device. */
export function readServerAddress(typed: string): { url: string } | { problem: AddressProblem } {
  const [, scheme = 'https', host, port = '', path = ''] = ADDRESS.exec(typed.trim()) ?? []
  if (!host) return { problem: 'address_malformed' }
  const origin = `${scheme}://${host}`.toLowerCase()
  if (origin.startsWith('http:') && !LOOPBACK.test(host.toLowerCase())) {
    return { problem: 'address_unencrypted' }
  }
  return { url: origin + port + path.replace(/\/+$/, '') }
}
