import type { DocumentType } from '../protocol/documents'
import type { Organisation } from '../protocol/session'

export type Answerer = 'server' | 'backOffice' | 'person'

interface UploadedDocument {
  type: DocumentType
  flags: readonly string[]
  method?: string
}

/** With no back office, whatever could wipe out a debt or undercut a price waits for a person. */
export function whoAnswers(
  { type, flags, method }: UploadedDocument,
  { backOffice }: Pick<Organisation, 'backOffice'>,
): Answerer {
  if (type === 'visit') return 'server'
  if (backOffice === 'external') return 'backOffice'
  if (type === 'return' || type === 'customer' || flags.length > 0) return 'person'
  return type === 'payment' && method !== 'cashRegister' ? 'person' : 'server'
}
