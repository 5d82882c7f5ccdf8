import { readdirSync } from 'node:fs'
import { join, relative } from 'node:path'
import { ROOT } from './commands.js'

/** The files of a folder, sorted. Both the folder and the results are relative to the root. */
export function listFiles(folder: string, { recursive = true } = {}): string[] {
  return readdirSync(join(ROOT, folder), { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(ROOT, join(entry.parentPath, entry.name)))
    .sort()
}
