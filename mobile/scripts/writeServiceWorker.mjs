// Runs after a web export: writes the service worker with the list of files that it must keep.
import { createHash } from 'node:crypto'
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { join, sep } from 'node:path'

const WORKER = 'service-worker.js'
const [folder] = process.argv.slice(2)

const exported = readdirSync(folder, { recursive: true })
  .filter((file) => statSync(join(folder, file)).isFile())
  .filter((file) => file !== WORKER && file !== 'metadata.json')
  .sort()

const hash = createHash('sha256')
for (const file of exported) hash.update(file).update(readFileSync(join(folder, file)))

const build = {
  id: hash.digest('hex').slice(0, 16),
  // The worker keeps the page itself under `/`.
  files: exported
    .filter((file) => file !== 'index.html')
    .map((file) => encodeURI(`/${file.replaceAll(sep, '/')}`)),
}

const source = readFileSync(new URL('serviceWorker.js', import.meta.url), 'utf8')
writeFileSync(join(folder, WORKER), `const build = ${JSON.stringify(build)};\n${source}`)
