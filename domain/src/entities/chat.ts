import { z } from 'zod'
import { MUTABLE_KINDS, NOTIFICATION_KINDS } from '../notifications/kinds'
import type { DocumentType } from '../protocol/documents'
import { moneyValue, quantityValue, textValue } from '../protocol/values'
import * as f from '../tables/fields'
import { defineEntity } from './entity'

/** Only the server makes a message of a credit request. */
export type Attachment =
  | { kind: 'customer' | 'product'; id: string }
  | { kind: 'document'; type: DocumentType; id: string }
  | { kind: 'photo'; id: string }
  | { kind: 'credit'; id: string }

export const requestedLine = z.object({
  name: textValue(300),
  unit: textValue(100).nullable(),
  qty: quantityValue,
  price: moneyValue,
})

/** What a member writes; the server adds the rest. */
export const writtenFields = {
  threadId: f.id,
  text: f.field('text', z.string()),
  attachment: f.optional(f.json(z.custom<Attachment>())),
  replyToId: f.optional(f.id),
}

const clockTime = f.field('text', z.iso.time({ precision: -1 }))

export const alertSettingFields = {
  mutedKinds: f.list(z.enum(MUTABLE_KINDS), MUTABLE_KINDS.length),
  /** `HH:MM` in the organisation's zone. The period may cross midnight. */
  quietFrom: f.optional(clockTime),
  quietTo: f.optional(clockTime),
  language: f.orElse(f.oneOf(['en', 'ru']), 'en'),
}
export type AlertSettings = f.RowOf<typeof alertSettingFields>

export const chatEntities = {
  creditRequests: defineEntity({
    visibility: 'personal',
    people: ['agentId'],
    indexes: [['orderId'], ['status']],
    fields: {
      id: f.id,
      agentId: f.id,
      agentName: f.orElse(f.text(), ''),
      orderId: f.id,
      customerId: f.id,
      customerName: f.orElse(f.text(), ''),
      contractId: f.id,
      total: f.money,
      lines: f.list(requestedLine),
      note: f.optional(f.text(2000)),
      createdAt: f.optional(f.instant),
      /** The customer's account as it stood when the request arrived. */
      debt: f.orElse(f.signedMoney, 0),
      exposure: f.orElse(f.signedMoney, 0),
      creditLimit: f.optional(f.money),
      status: f.orElse(f.oneOf(['pending', 'approved', 'declined']), 'pending'),
      decidedAt: f.optional(f.instant),
      deciderId: f.optional(f.id),
      deciderName: f.optional(f.text()),
      decisionNote: f.optional(f.text(2000)),
    },
  }),

  /** Names are copied in, as a thread outlives its members' sight of each other. */
  threads: defineEntity({
    visibility: 'private',
    lane: 'chat',
    people: ['userId', 'managerId'],
    indexes: [['userId'], ['managerId']],
    fields: {
      id: f.id,
      userId: f.id,
      userName: f.orElse(f.text(), ''),
      userReadSeq: f.orElse(f.integer, 0),
      managerId: f.id,
      managerName: f.orElse(f.text(), ''),
      managerReadSeq: f.orElse(f.integer, 0),
      closed: f.flag,
      closedAt: f.optional(f.instant),
    },
  }),

  messages: defineEntity({
    visibility: 'private',
    lane: 'chat',
    people: ['senderId', 'recipientId'],
    searched: ['text'],
    indexes: [
      ['threadId', 'seq'],
      ['readAt', 'recipientId', 'threadId', 'seq'],
      ['announcementId'],
    ],
    fields: {
      id: f.id,
      ...writtenFields,
      seq: f.integer,
      senderId: f.id,
      recipientId: f.id,
      /** Shared by the copies that one announcement puts in several threads. */
      announcementId: f.optional(f.id),
      sentAt: f.instant,
      readAt: f.optional(f.instant),
    },
  }),

  notifications: defineEntity({
    visibility: 'private',
    people: ['userId'],
    indexes: [['readAt', 'userId'], ['createdAt']],
    fields: {
      id: f.id,
      userId: f.id,
      kind: f.oneOf(NOTIFICATION_KINDS),
      params: f.orElse(f.json(z.record(z.string(), z.union([z.string(), z.number()]))), {}),
      title: f.text(),
      body: f.field('text', z.string()),
      link: f.text(),
      createdAt: f.instant,
      readAt: f.optional(f.instant),
    },
  }),

  /** One row for each user who has changed a default; its id is the user's. */
  alertSettings: defineEntity({
    visibility: 'private',
    people: ['id'],
    fields: { id: f.id, ...alertSettingFields },
  }),
}
