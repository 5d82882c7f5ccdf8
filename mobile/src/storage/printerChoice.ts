import { CODE_PAGE_CHOICES } from '@sales/domain/receipt/codePages'
import { z } from 'zod'

import type { Preferences } from './preferences'

const printerChoice = z.object({
  id: z.string(),
  name: z.string(),
  codePage: z.enum(CODE_PAGE_CHOICES),
})
export type PrinterChoice = z.output<typeof printerChoice>

/** The printer belongs to the phone, whoever is signed in. */
export const readPrinterChoice = (preferences: Preferences) =>
  preferences.read('printer', printerChoice)

export const writePrinterChoice = (preferences: Preferences, choice: PrinterChoice | null) =>
  preferences.write('printer', choice)
