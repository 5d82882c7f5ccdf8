import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { LOG_TO_STDERR, runNpm } from './commands.js'

/** @param {string} file */
const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'))

/** @param {string} folder */
function matchesLockfile(folder) {
  // npm writes this file last, so an interrupted install lacks it.
  if (!existsSync(join(folder, 'node_modules/.package-lock.json'))) return false

  const { packages } = readJson(join(folder, 'package-lock.json'))
  return Object.entries(packages).every(([path, locked]) => {
    if (!path.includes('node_modules/') || locked.optional || locked.link) return true
    const manifest = join(folder, path, 'package.json')
    return existsSync(manifest) && readJson(manifest).version === locked.version
  })
}

/**
 * Runs `npm ci` in a folder unless it already has every package of its lockfile.
 * @param {string} folder
 */
export function ensureInstalled(folder) {
  if (matchesLockfile(folder)) return
  console.error('Installing dependencies. The first time takes a few minutes.')
  runNpm(['ci', '--include=dev'], { cwd: folder, stdio: LOG_TO_STDERR })
}
