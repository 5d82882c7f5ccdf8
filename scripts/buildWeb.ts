// Exports the browser build, unless the last export was made from the same inputs.
import { createHash } from 'node:crypto'
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { EXPO_ENV, ROOT, runNpm } from './lib/commands.js'
import { listFiles } from './lib/files'

const SOURCE_FOLDERS = ['domain/src', 'mobile/src', 'mobile/assets', 'mobile/public']
const GENERATED = /\.(d\.ts|tsbuildinfo)$/

const page = join(ROOT, 'dist/web/index.html')
const stamp = join(ROOT, 'dist/web.stamp')

function hashInputs(): string {
  const files = [
    'package-lock.json',
    ...listFiles('mobile', { recursive: false }),
    ...SOURCE_FOLDERS.flatMap((folder) => listFiles(folder)),
  ].filter((file) => !GENERATED.test(file))
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'))

  const hash = createHash('sha256').update(JSON.stringify(settings.sort()))
  for (const file of files) hash.update(`\0${file}\0`).update(readFileSync(join(ROOT, file)))
  return hash.digest('hex')
}

const inputs = hashInputs()
// The page names its bundles by their content, so it gives away an export made by other means.
const describeBuild = () => `${inputs}\n${readFileSync(page, 'utf8')}`

if (existsSync(page) && existsSync(stamp) && readFileSync(stamp, 'utf8') === describeBuild()) {
  console.log('The browser build is up to date.')
} else {
  rmSync(stamp, { force: true })
  runNpm(['run', 'export:web', '--workspace=mobile'], { env: { ...process.env, ...EXPO_ENV } })
  writeFileSync(stamp, describeBuild())
}
