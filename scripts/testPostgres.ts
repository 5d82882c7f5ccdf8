import { fail, runNpm } from './lib/commands.js'

// Without the setting the tests would pass on SQLite and prove nothing about PostgreSQL.
if (!process.env.TEST_DATABASE_URL) {
  fail('Set TEST_DATABASE_URL, for example to postgres://postgres@127.0.0.1:5432/postgres')
}

runNpm(['exec', '--no', '--', 'vitest', 'run', '--project=server', ...process.argv.slice(2)])
