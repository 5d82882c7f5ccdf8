import { z } from 'zod'
import {
  correctionFields,
  customerDetailFields,
  customerEntities,
  termFields,
} from '../entities/customers'
import { documentBody } from './documentBody'
import { inputShape } from './inputShape'
import { clientIdValue, idValue } from './values'

export const detailsBody = z.object(inputShape(customerDetailFields))

export const customerBody = documentBody
  .extend(detailsBody.shape)
  .extend(inputShape(correctionFields))

export const noteBody = z
  .object(inputShape(customerEntities.customerNotes.fields))
  .pick({ customerId: true, text: true, createdAt: true })
  .extend({ id: clientIdValue, orgId: idValue })

export const termsBody = z.object(inputShape(termFields))

const { customers, contracts, specialPrices } = customerEntities

/** What an admin keeps in the app. Debts come from documents, and agents from assignment. */
export const EDITED_LISTS = {
  customers: {
    path: '/admin/customers',
    row: z.object(inputShape(customers.fields)).omit({ debt: true, agentIds: true, source: true }),
  },
  contracts: {
    path: '/admin/contracts',
    row: z.object(inputShape(contracts.fields)).omit({ source: true }),
  },
  specialPrices: {
    path: '/admin/special-prices',
    row: z.object(inputShape(specialPrices.fields)).omit({ source: true }),
  },
} as const

export type EditedList = keyof typeof EDITED_LISTS
export type EditedRow<List extends EditedList> = z.output<(typeof EDITED_LISTS)[List]['row']>
export const EDITED_LIST_NAMES = Object.keys(EDITED_LISTS) as EditedList[]

export const EDIT_ACTIONS = ['created', 'changed', 'deleted'] as const

/** Values are as the plain API shows them, with money as decimal text. */
export const fieldChange = z.object({ field: z.string(), before: z.unknown(), after: z.unknown() })

export const changeLogReply = z.object({
  items: z.array(
    z.object({
      position: z.int(),
      at: z.string(),
      /** Null for a back office. */
      actorName: z.string().nullable(),
      list: z.enum(EDITED_LIST_NAMES),
      action: z.enum(EDIT_ACTIONS),
      /** The customer's name, the contract's number, or the id of a special price's target. */
      subject: z.string(),
      fieldChanges: z.array(fieldChange),
    }),
  ),
  next: z.int().nullable(),
})
export type ChangeLog = z.output<typeof changeLogReply>
