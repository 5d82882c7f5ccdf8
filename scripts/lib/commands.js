import { spawnSync } from 'node:child_process'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))

/** Keeps Expo's command line from calling its own servers. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

/** Sends a command's output to stderr, since callers of `npm pack` read the file name on stdout. */
export const LOG_TO_STDERR = /** @type {import('node:child_process').StdioOptions} */ ([0, 2, 2])

/**
 * @param {string} message
 * @returns {never}
 */
export function fail(message) {
  console.error(message)
  process.exit(1)
}

/**
 * Runs a script with this Node, and ends this process too if it fails.
 * @param {string[]} args
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 */
export function runNode(args, options) {
  const { error, status } = spawnSync(process.execPath, args, {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
  })
  if (error) throw error
  if (status !== 0) process.exit(status ?? 1)
}

/**
 * Runs the npm that started this script. Its JavaScript entry needs no shell, even on Windows.
 * @param {string[]} args
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 */
export function runNpm(args, options) {
  const npm = process.env.npm_execpath ?? fail('Start this script with `npm run`.')
  // An outer `npm install --global` or `npm pack --dry-run` hands its flags down to this one.
  runNode([npm, '--global=false', '--dry-run=false', ...args], options)
}
