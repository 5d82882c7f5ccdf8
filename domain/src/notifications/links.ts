import { DOCUMENT_TYPES, type DocumentType } from '../protocol/documents'

const LIST_SCREENS = [
  'Catalogue',
  'Chat',
  'Customers',
  'Decisions',
  'Deliveries',
  'Documents',
  'Inbox',
  'Plan',
  'Reports',
  'SyncHealth',
  'Users',
] as const
export type ListScreen = (typeof LIST_SCREENS)[number]

const RECORDS = ['customer', 'product', 'credit', 'thread', 'notification'] as const

export type Target =
  | { kind: 'list'; id: ListScreen }
  | { kind: 'document'; type: DocumentType; id: string }
  | { kind: (typeof RECORDS)[number]; id: string }

/** `customer/42`, `document/order/<id>` or `list/Plan`. */
export function linkTo(target: Target): string {
  const type = target.kind === 'document' ? [target.type] : []
  return [target.kind, ...type, target.id].join('/')
}

/** Null for a link that only a newer app knows. A back office's id may itself hold a slash. */
export function targetOf(link: string): Target | null {
  const [first, ...rest] = link.split('/')
  const list = LIST_SCREENS.find((name) => first === 'list' && name === rest[0])
  if (list) return { kind: 'list', id: list }
  const type = DOCUMENT_TYPES.find((name) => first === 'document' && name === rest[0])
  if (type) return { kind: 'document', type, id: rest.slice(1).join('/') }
  const kind = RECORDS.find((name) => name === first)
  return kind ? { kind, id: rest.join('/') } : null
}
