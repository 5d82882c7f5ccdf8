import { Command } from 'commander'
import packageJson from '../../../package.json'
import { addDemoCommand } from '../demo/command'
import { addImportCommand } from './import'
import { addInitCommand } from './init'
import { addMaintenanceCommands } from './maintenance'
import { addOrganisationsCommand } from './organisations'
import { addRecoverCommand } from './recover'
import { addServeCommand } from './serve'
import { addSubscriptionCommand } from './subscription'
import { addWorkbookCommands } from './workbooks'

const oneLine = (text: string) => text.trim().replace(/\s*\n\s*/g, ' ')

const program = new Command('sales-agent')
  .description(packageJson.description)
  .version(packageJson.version)
  .configureOutput({ outputError: (text, write) => write(`${oneLine(text)}\n`) })

addDemoCommand(program)
addInitCommand(program)
addServeCommand(program)
addMaintenanceCommands(program)
addRecoverCommand(program)
addOrganisationsCommand(program)
addSubscriptionCommand(program)
addImportCommand(program)
addWorkbookCommands(program)

try {
  await program.parseAsync()
} catch (error) {
  // A failed connection to a name with several addresses has its cause only inside.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error
  console.error(`error: ${oneLine(cause instanceof Error ? cause.message : String(cause))}`)
  process.exitCode = 1
}
