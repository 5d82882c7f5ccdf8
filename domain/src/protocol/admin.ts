import { z } from 'zod'
import { organisation, sessionUser } from './session'

const moment = z.string().nullable()

/** A user as their admin sees them. */
export const account = sessionUser.extend({
  active: z.boolean(),
  supervisorId: z.string().nullable(),
  /** Only those that the admin is in too. */
  orgIds: z.array(z.string()),
  /** They also belong to an organisation that is not the admin's, who so cannot change them. */
  shared: z.boolean(),
  messengerLinked: z.boolean(),
  lockedUntil: moment,
  deviceId: z.string().nullable(),
  deviceName: z.string().nullable(),
  lastContactAt: moment,
  /** What the phone last reported of its outbox, and since when that has not been empty. */
  unsent: z.number().nullable(),
  unsentSince: moment,
})
export type Account = z.output<typeof account>

export const invite = z.object({
  link: z.string(),
  telegramUrl: z.string().nullable(),
  expiresAt: z.string(),
})
export type Invite = z.output<typeof invite>

export const oneTimeCode = z.object({ code: z.string(), expiresAt: z.string() })
export type OneTimeCode = z.output<typeof oneTimeCode>

export const administeredOrganisation = organisation.extend({
  activeUsers: z.number(),
  keyCreatedAt: moment,
})
export type AdministeredOrganisation = z.output<typeof administeredOrganisation>

export const SYNC_SOURCES = ['phone', 'backOffice', 'import', 'oneC'] as const
export type SyncSource = (typeof SYNC_SOURCES)[number]
export const SYNC_LOG_DAYS = 30

export const syncLogEntry = z.object({
  id: z.string(),
  at: z.string(),
  source: z.enum(SYNC_SOURCES),
  /** A document's type, an exchange route's last word, or an import's kind. */
  action: z.string(),
  userName: z.string().nullable(),
  syncCounts: z.record(z.string(), z.number()).nullable(),
  errorCode: z.string().nullable(),
  error: z.string().nullable(),
  /** How often the same error came within the hour. */
  times: z.number(),
})
export type SyncLogEntry = z.output<typeof syncLogEntry>

export const health = z.object({
  backOffice: z.object({
    lastContactAt: moment,
    hasKey: z.boolean(),
    waiting: z.number(),
    oldestWaitingAt: moment,
    stalled: z.boolean(),
    /** Errors of the last 24 hours, as each device's are. */
    errors: z.number(),
  }),
  devices: z.array(account.extend({ errors: z.number() })),
})
export type Health = z.output<typeof health>

const snapshot = z.record(z.string(), z.unknown()).nullable()

const auditEntry = z.object({
  position: z.number(),
  at: z.string(),
  /** Null for the operator's commands. */
  actorName: z.string().nullable(),
  action: z.string(),
  subjectId: z.string(),
  before: snapshot,
  after: snapshot,
})
export type AuditEntry = z.output<typeof auditEntry>

export const auditPage = z.object({
  items: z.array(auditEntry),
  /** The names of the people, customers, goods and organisations whose ids the entries hold. */
  names: z.record(z.string(), z.string()),
})
export type AuditPage = z.output<typeof auditPage>

export const MAX_LOG_PAGE = 1000

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) })
