import { ROLES } from '@sales/domain/rules/access'
import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'

export const accessTables = {
  /** A person across organisations. Each organisation's `users` row mirrors the public part. */
  accounts: defineTable({
    fields: {
      id: f.id,
      login: f.text(),
      name: f.text(),
      role: f.oneOf(ROLES),
      supervisorId: f.optional(f.id),
      active: f.flag,
      passwordHash: f.text(),
      messengerChatId: f.optional(f.text()),
      deviceId: f.optional(f.text()),
      deviceName: f.optional(f.text()),
      wrongCodes: f.orElse(f.integer, 0),
      lockedUntil: f.optional(f.instant),
    },
    key: ['id'],
    unique: [['login']],
  }),

  pendingSignIns: defineTable({
    fields: { tokenHash: f.text(), userId: f.id, codeHash: f.text(), expiresAt: f.instant },
    key: ['tokenHash'],
    indexes: [['userId']],
  }),

  /** A code from an admin or the operator, which stands in for the messenger's. One a user. */
  oneTimeCodes: defineTable({
    fields: { userId: f.id, codeHash: f.text(), expiresAt: f.instant },
    key: ['userId'],
  }),

  invites: defineTable({
    fields: { userId: f.id, tokenHash: f.text(), expiresAt: f.instant },
    key: ['userId'],
    unique: [['tokenHash']],
  }),

  /** Which process does work that only one may do at a time. */
  leases: defineTable({
    fields: { name: f.text(), holder: f.text(), expiresAt: f.instant },
    key: ['name'],
  }),

  sessions: defineTable({
    fields: { id: f.id, userId: f.id, generation: f.integer, expiresAt: f.instant },
    key: ['id'],
    indexes: [['userId']],
  }),

  /** Counts of sign-in attempts, kept here so that they hold across restarts and servers. */
  attempts: defineTable({
    fields: { subject: f.text(), count: f.integer, expiresAt: f.instant },
    key: ['subject'],
  }),
}
