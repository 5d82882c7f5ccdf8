import { readFile, stat } from 'node:fs/promises'
import { basename } from 'node:path'
import {
  IMPORT_KINDS,
  IMPORT_LIMITS,
  type ImportKind,
  type ImportNote,
} from '@sales/domain/protocol/imports'
import { Argument, InvalidArgumentError, type Command } from 'commander'
import { logSync } from '../features/admin/syncLog'
import { fileTooBig, importFile } from '../features/imports/importFile'
import type { HeaderMapping } from '../features/imports/sheets/headers'
import { withInstallation } from './withContext'

interface Options {
  org: string
  dryRun?: boolean
  encoding?: string
  map?: HeaderMapping
}

function addMeaning(pair: string, mapping?: HeaderMapping): HeaderMapping {
  const [, header, field] = /^(.+)=(\w+)$/s.exec(pair) ?? []
  if (!header || !field) throw new InvalidArgumentError('Write it as HEADER=FIELD.')
  return { ...mapping, [header]: field }
}

const describe = ({ row, column, message }: ImportNote) =>
  [row && `row ${row}`, column, message].filter(Boolean).join(': ')

export function addImportCommand(program: Command) {
  program
    .command('import')
    .description('import a file, all or nothing, also while serving')
    .addArgument(new Argument('<KIND>', 'what the file holds').choices(IMPORT_KINDS))
    .argument('<FILE>', 'a CSV, XLSX, XML or ZIP file')
    .requiredOption('--org <ORG_ID>', 'the organisation')
    .option('--dry-run', 'report what would change, and store nothing')
    .option('--encoding <NAME>', 'of a text file, such as windows-1251 (default: UTF-8)')
    .option(
      '--map <HEADER=FIELD>',
      'what an unrecognised header means; may be repeated',
      addMeaning,
    )
    .action((kind: ImportKind, path: string, { org, dryRun = false, encoding, map }: Options) =>
      withInstallation(async (server) => {
        if ((await stat(path)).size > IMPORT_LIMITS.bytes) throw fileTooBig()
        const file = { name: basename(path), bytes: await readFile(path), encoding, mapping: map }
        const report = await importFile(server, { orgId: org, actorId: null, kind, file, dryRun })
        for (const warning of report.warnings) console.log(`warning: ${describe(warning)}`)
        for (const error of report.errors) console.log(describe(error))
        const [first] = report.errors
        if (first) {
          throw new Error(
            `Nothing was imported. Error 1 of ${report.errorCount}: ${describe(first)}`,
          )
        }
        const { created, updated, unchanged, deleted } = report
        if (!dryRun) {
          await logSync(server, org, {
            source: 'import',
            action: kind,
            counts: { created, updated, unchanged, deleted },
          })
        }
        const counts = `${created} new, ${updated} changed, ${unchanged} unchanged, ${deleted} deleted`
        console.log(dryRun ? `Would import: ${counts}.` : `Imported: ${counts}.`)
      }),
    )
}
