import { writeFile } from 'node:fs/promises'
import {
  SHEET_KINDS,
  SHEET_LANGUAGES,
  type SheetKind,
  type SheetLanguage,
} from '@sales/domain/protocol/imports'
import { parseOrRefuse } from '@sales/domain/protocol/refusal'
import { Argument, Option, type Command } from 'commander'
import { exportOf, exportRequest } from '../features/imports/export'
import { templateOf } from '../features/imports/template'
import { requireOrganisation } from '../storage/organisations'
import { withInstallation } from './withContext'

const languageOption = () =>
  new Option('--language <CODE>', 'of the headers').choices(SHEET_LANGUAGES).default('en')

export function addWorkbookCommands(program: Command) {
  program
    .command('template')
    .description('write an empty XLSX file to fill in and import')
    .addArgument(new Argument('<KIND>', 'what the file is for').choices(SHEET_KINDS))
    .argument('<FILE>', 'a new file')
    .addOption(languageOption())
    .action(async (kind: SheetKind, file: string, { language }: { language: SheetLanguage }) => {
      // A file of that name may have been filled in since.
      await writeFile(file, await templateOf(kind, language), { flag: 'wx' })
      console.log(`Saved the template to ${file}.`)
    })

  program
    .command('export')
    .description('write documents with their lines, customers and debts to an XLSX file')
    .argument('<FILE>')
    .requiredOption('--org <ORG_ID>', 'the organisation')
    .requiredOption('--from <DAY>', 'the first day, as 2027-04-01')
    .requiredOption('--to <DAY>', 'the last day')
    .addOption(languageOption())
    .action((file: string, options: { org: string }) =>
      withInstallation(async ({ db }) => {
        const request = parseOrRefuse(exportRequest, { ...options, orgId: options.org })
        await requireOrganisation(db, request.orgId)
        await writeFile(file, await exportOf(db, request))
        console.log(`Saved the export to ${file}.`)
      }),
    )
}
