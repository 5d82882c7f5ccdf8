import type * as Native from './secureVault'

const slot = (key: string) => `vault.${key}`

/** A browser has no keychain; the origin's own storage is the nearest thing. */
export const secureVault: typeof Native.secureVault = {
  read: async (key) => localStorage.getItem(slot(key)),
  write: async (key, value) => localStorage.setItem(slot(key), value),
  remove: async (key) => localStorage.removeItem(slot(key)),
}
