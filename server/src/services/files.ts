import { randomUUID } from 'node:crypto'
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'

/** Resolves once the file would survive a power cut. Nobody ever sees half of it. */
export async function writeWholeFile(path: string, bytes: Buffer) {
  const partial = `${path}.${randomUUID()}.part`
  await mkdir(dirname(path), { recursive: true, mode: 0o700 })
  try {
    await writeFile(partial, bytes, { flush: true, mode: 0o600 })
    await rename(partial, path)
  } finally {
    await rm(partial, { force: true })
  }
  // Windows cannot flush a directory.
  if (process.platform === 'win32') return
  const directory = await open(dirname(path))
  await directory.sync().finally(() => directory.close())
}
