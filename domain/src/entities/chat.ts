import * as f from '../tables/fields'
import { defineEntity } from './entity'

export const chatEntities = {
  creditRequests: defineEntity({
    visibility: 'personal',
    people: ['agentId'],
    indexes: [['orderId']],
    fields: {
      id: f.id,
      agentId: f.id,
      orderId: f.id,
      customerId: f.id,
      contractId: f.id,
      total: f.money,
      note: f.optional(f.text(2000)),
      status: f.orElse(f.oneOf(['pending', 'approved', 'declined']), 'pending'),
      decidedAt: f.optional(f.instant),
    },
  }),

  threads: defineEntity({
    visibility: 'private',
    lane: 'chat',
    people: ['userId', 'managerId'],
    fields: { id: f.id, userId: f.id, managerId: f.id, closed: f.flag },
  }),

  messages: defineEntity({
    visibility: 'private',
    lane: 'chat',
    people: ['senderId', 'recipientId'],
    indexes: [['threadId', 'seq']],
    fields: {
      id: f.id,
      threadId: f.id,
      seq: f.integer,
      senderId: f.id,
      recipientId: f.id,
      text: f.text(4000),
      sentAt: f.instant,
      readAt: f.optional(f.instant),
    },
  }),

  notifications: defineEntity({
    visibility: 'private',
    people: ['userId'],
    fields: {
      id: f.id,
      userId: f.id,
      kind: f.text(),
      title: f.text(),
      body: f.text(2000),
      link: f.text(),
      createdAt: f.instant,
      readAt: f.optional(f.instant),
    },
  }),
}
