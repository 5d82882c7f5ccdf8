import { anyReply } from '../api/serverClient'
import type { PhoneFeature } from '../sync/phoneFeature'

export const customersFeature: PhoneFeature = {
  outbox: {
    customerNote: {
      async send({ api, db }, { refId, payload }) {
        await api.post('/customer-notes', payload, anyReply)
        await db
          .updateTable('customerNotes')
          .set({ origin: 'server' })
          .where('id', '=', refId)
          .execute()
      },
    },
  },
}
