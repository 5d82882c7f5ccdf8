import { restorePrintedMarks } from '../../storage/commands/receipts'
import type { PhoneFeature } from '../sync/phoneFeature'

export const fieldworkFeature: PhoneFeature = { afterPull: restorePrintedMarks }
