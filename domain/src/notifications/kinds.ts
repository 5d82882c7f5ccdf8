import type { DocumentType } from '../protocol/documents'
import type { Ability } from '../rules/access'
import type { ListScreen } from './links'

type AboutDocument = { document: DocumentType | 'presale'; customer: string; number: string }
type Counted = { count: number }

/** An `amount` is money in its wire form, and a `day` or `month` a calendar one. */
interface ParamsByKind {
  document_accepted: AboutDocument
  document_rejected: AboutDocument & { note: string }
  order_changed: AboutDocument & { amount: string }
  order_delivered: AboutDocument
  delivery_failed: { customer: string; user: string; note: string }
  credit_decided: { customer: string; amount: string; context: string; note: string }
  customers_assigned: Counted & { customer: string }
  prices_changed: Record<string, never>
  contract_expiring: { customer: string; number: string; day: string }
  debt_overdue: { customer: string; amount: string }
  plan_published: { month: string }
  report_reviewed: AboutDocument
  deliveries_assigned: Counted & { customer: string }
  credit_requested: { customer: string; user: string; amount: string }
  price_below_rule: AboutDocument & { user: string }
  document_flagged: AboutDocument & { user: string }
  report_submitted: AboutDocument & { user: string }
  device_refused: { user: string }
  sign_in_locked: { user: string }
  exchange_stalled: { waiting: number }
}

export type NotificationKind = keyof ParamsByKind
export type NotificationParams = Record<string, string | number>

export type Happening<Kind extends NotificationKind = NotificationKind> = {
  [Each in Kind]: { kind: Each; params: ParamsByKind[Each] }
}[Kind]

interface KindRule {
  /** Whoever has one of these can get it, and so can mute it. */
  to: readonly Ability[]
  /** Where a summary of several leads. */
  list: ListScreen
  /** One change of many rows is always told once, where other kinds are first told one by one. */
  bulk?: boolean
}

const AUTHORS = ['takePayments'] as const
const AGENTS = ['takeOrders'] as const
const MANAGERS = ['manageTeam'] as const
const ADMINS = ['administer'] as const

export const KIND_RULES: Record<NotificationKind, KindRule> = {
  document_accepted: { to: AUTHORS, list: 'Documents' },
  document_rejected: { to: AUTHORS, list: 'Documents' },
  order_changed: { to: AGENTS, list: 'Documents' },
  order_delivered: { to: AGENTS, list: 'Documents' },
  delivery_failed: { to: [...AGENTS, ...MANAGERS], list: 'Documents' },
  credit_decided: { to: AGENTS, list: 'Chat' },
  customers_assigned: { to: AGENTS, list: 'Customers', bulk: true },
  prices_changed: { to: AGENTS, list: 'Catalogue', bulk: true },
  contract_expiring: { to: AGENTS, list: 'Customers' },
  debt_overdue: { to: AGENTS, list: 'Customers' },
  plan_published: { to: AGENTS, list: 'Plan', bulk: true },
  report_reviewed: { to: AGENTS, list: 'Documents' },
  deliveries_assigned: { to: ['deliver'], list: 'Deliveries', bulk: true },
  credit_requested: { to: MANAGERS, list: 'Decisions' },
  price_below_rule: { to: MANAGERS, list: 'Documents' },
  document_flagged: { to: MANAGERS, list: 'Documents' },
  report_submitted: { to: MANAGERS, list: 'Reports' },
  device_refused: { to: ADMINS, list: 'Users' },
  sign_in_locked: { to: ADMINS, list: 'Users' },
  exchange_stalled: { to: ADMINS, list: 'SyncHealth' },
}

export const NOTIFICATION_KINDS = Object.keys(KIND_RULES) as NotificationKind[]

export const MUTABLE_KINDS = ['message', ...NOTIFICATION_KINDS] as const
export type MutableKind = (typeof MUTABLE_KINDS)[number]

export const NOTIFICATION_RETENTION_DAYS = 60
