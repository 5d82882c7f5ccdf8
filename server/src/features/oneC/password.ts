import { randomBytes, randomUUID } from 'node:crypto'
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { CompactEncrypt, compactDecrypt } from 'jose'
import type { Settings } from '../../config/settings'

type Place = Pick<Settings, 'DATA_DIR'>

/** In a file, so that a dump of the database does not give the password away. */
const keyFile = ({ DATA_DIR }: Place) => join(DATA_DIR, 'keys', '1c')

/** A link never replaces a file, so servers that share the folder end with the same whole key. */
async function loadOrMakeKey(file: string): Promise<Buffer> {
  const partial = `${file}.${randomUUID()}.part`
  await mkdir(dirname(file), { recursive: true, mode: 0o700 })
  try {
    await writeFile(partial, randomBytes(32), { mode: 0o600, flush: true })
    await link(partial, file)
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error
  } finally {
    await rm(partial, { force: true })
  }
  return readFile(file)
}

export async function seal(place: Place, password: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(password))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(await loadOrMakeKey(keyFile(place)))
}

/** Null where the key is gone or is another, as when the database was restored without DATA_DIR. */
export async function unseal(place: Place, sealed: string): Promise<string | null> {
  try {
    const { plaintext } = await compactDecrypt(sealed, await readFile(keyFile(place)))
    return Buffer.from(plaintext).toString()
  } catch {
    return null
  }
}
