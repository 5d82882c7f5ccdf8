import { build } from 'esbuild'
import { chmodSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import manifest from '../package.json' with { type: 'json' }
import { ROOT } from './lib/commands.js'
import { listFiles } from './lib/files'

const outdir = join(ROOT, 'dist/server')
const workers = listFiles('server/src').filter((file) => file.endsWith('.worker.js'))

rmSync(outdir, { recursive: true, force: true })
await build({
  absWorkingDir: ROOT,
  entryPoints: ['server/src/cli/main.ts', ...workers],
  entryNames: '[name]',
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  // The package ships no workspaces, so domain/ is bundled and only these are installed beside it.
  external: Object.keys(manifest.dependencies),
  banner: { js: '#!/usr/bin/env node' },
  logLevel: 'info',
  // esbuild has printed its errors already.
}).catch(() => process.exit(1))
chmodSync(join(outdir, 'main.js'), 0o755)
