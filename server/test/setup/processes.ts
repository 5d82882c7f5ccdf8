import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { onTestFinished } from 'vitest'

const MAIN = ['--import', 'tsx', fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url))]

/** Runs a `sales-agent` command to its end, with none of the caller's settings. */
export function runCommand(args: string[], env) {
  return new Promise((resolve) =>
    execFile(process.execPath, [...MAIN, ...args], { env }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    ),
  )
}

/** `sales-agent serve` in a process of its own, for a test to signal and to read the log of. */
export async function startServeProcess(env) {
  const child = spawn(process.execPath, [...MAIN, 'serve'], {
    env: { LOG_LEVEL: 'info', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const ended = once(child, 'close')
  async function end(signal) {
    child.kill(signal)
    return (await ended)[0]
  }
  onTestFinished(() => end('SIGKILL'))
  let log = ''
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => {
      log += text
      const listening = /listening at ([^"]+)/.exec(log)
      if (listening) resolve(listening[1])
    })
    void ended.then(() => reject(new Error('serve ended before it listened')))
  })
  return { url, end, log: () => log }
}
