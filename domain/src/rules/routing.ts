import type { DocumentType } from '../protocol/documents'
import type { Organisation } from '../protocol/session'

export type Answerer = 'server' | 'backOffice' | 'person'

interface UploadedDocument {
  type: DocumentType
  flags: readonly string[]
  method?: string
}

/** 1C has no place for these, so with it they are ours to accept. */
export const staysOutOfOneC = (type: DocumentType) =>
  type === 'delivery' || type === 'outlet-report'

/** With no back office, whatever could wipe out a debt or undercut a price waits for a person. */
export function whoAnswers(
  { type, flags, method }: UploadedDocument,
  { backOffice }: { backOffice: Organisation['backOffice'] | 'oneC' },
): Answerer {
  if (type === 'visit') return 'server'
  if (backOffice === 'external') return 'backOffice'
  if (backOffice === 'oneC') {
    // 1C posts whatever it is given, so a person looks first at what a back office would question.
    if (type === 'customer' || flags.length > 0) return 'person'
    return staysOutOfOneC(type) ? 'server' : 'backOffice'
  }
  if (type === 'return' || type === 'customer') return 'person'
  if (type === 'order' && flags.length > 0) return 'person'
  return type === 'payment' && method !== 'cashRegister' ? 'person' : 'server'
}
