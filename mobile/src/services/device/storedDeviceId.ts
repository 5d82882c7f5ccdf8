import { newId } from './newId'
import { secureVault } from './secureVault'

const KEY = 'deviceId'
let pending: Promise<string> | undefined

async function readOrCreate(create: () => Promise<string | null>): Promise<string> {
  const stored = await secureVault.read(KEY)
  if (stored) return stored
  const id = (await create()) ?? newId()
  await secureVault.write(KEY, id)
  return id
}

/** Callers share one attempt, or two at first launch would each make an id of their own. */
export function getStoredDeviceId(
  create = async (): Promise<string | null> => null,
): Promise<string> {
  pending ??= readOrCreate(create).finally(() => (pending = undefined))
  return pending
}
