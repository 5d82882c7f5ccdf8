import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname, join, relative } from 'node:path'
import { fileURLToPath } from 'node:url'
import { gunzipSync, gzipSync } from 'node:zlib'

export const KEPT = fileURLToPath(new URL('kept', import.meta.url))

export function write(file: string, bytes) {
  mkdirSync(dirname(file), { recursive: true })
  writeFileSync(file, bytes)
}

function eachFile(folder: string, visit: (path: string, bytes: Buffer) => void) {
  for (const entry of readdirSync(folder, { recursive: true, withFileTypes: true })) {
    const file = join(entry.parentPath, entry.name)
    if (entry.isFile()) visit(relative(folder, file), readFileSync(file))
  }
}

export const packFolder = (from: string, to: string) =>
  eachFile(from, (path, bytes) => write(join(to, `${path}.gz`), gzipSync(bytes)))

export const unpackFolder = (from: string, to: string) =>
  eachFile(from, (path, bytes) => write(join(to, path.replace(/\.gz$/, '')), gunzipSync(bytes)))
