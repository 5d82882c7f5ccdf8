// Writes a server's and a phone's database as this version leaves them, for later ones to open.
import { startVitest } from 'vitest/node'
import { ROOT } from './lib/commands.js'

delete process.env.TEST_DATABASE_URL

// It needs the tests' server and phone, which live and end with a test.
await startVitest('test', [], {
  root: ROOT,
  config: false,
  watch: false,
  include: ['mobile/test/releases/keep.ts'],
  testTimeout: 300_000,
  server: { deps: { inline: [/@sales\//] } },
})
