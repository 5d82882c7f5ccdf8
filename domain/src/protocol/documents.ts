import { z } from 'zod'
import type { EntityName } from '../entities/registry'
import type { Ability } from '../rules/access'
import { STATUSES } from '../rules/lifecycle'
import { outletReportBody, returnBody } from './fieldworkBodies'
import { customerBody } from './customerBody'
import { orderBody } from './orderBody'
import { deliveryBody, paymentBody, visitBody } from './workdayBodies'

/** Each type of document: where it is kept, who may post it, and what is uploaded. */
export const DOCUMENTS = {
  order: { entity: 'orders', ability: 'takeOrders', body: orderBody },
  payment: { entity: 'payments', ability: 'takePayments', body: paymentBody },
  return: { entity: 'returns', ability: 'takeReturns', body: returnBody },
  'outlet-report': { entity: 'outletReports', ability: 'fileReports', body: outletReportBody },
  delivery: { entity: 'deliveries', ability: 'deliver', body: deliveryBody },
  visit: { entity: 'visits', ability: 'visitCustomers', body: visitBody },
  customer: { entity: 'customerProposals', ability: 'proposeCustomers', body: customerBody },
} as const satisfies Record<string, { entity: EntityName; ability: Ability; body: z.ZodObject }>

export type DocumentType = keyof typeof DOCUMENTS
export type DocumentEntity<Type extends DocumentType = DocumentType> =
  (typeof DOCUMENTS)[Type]['entity']
export type DocumentBody<Type extends DocumentType = DocumentType> = z.output<
  (typeof DOCUMENTS)[Type]['body']
>

export const DOCUMENT_TYPES = Object.keys(DOCUMENTS) as DocumentType[]

export const documentTypeOf = (entity: EntityName): DocumentType | undefined =>
  DOCUMENT_TYPES.find((type) => DOCUMENTS[type].entity === entity)

/** The upload for a document, taken from its stored row or its parsed body. */
export function documentToWire(type: DocumentType, source: object): Record<string, unknown> {
  const schema: z.ZodObject = DOCUMENTS[type].body
  return z.encode(schema, { ...source })
}

/** The reason of a conflict that ends once the revision before this one is rejected. */
export const EARLIER_REVISION_WAITS = 'earlier_revision_waits'

/** The reason of a refusal that ends once a restored server has the customer or order back. */
export const NOT_BACK_YET = 'not_back_yet'

export const uploadReply = z.object({
  status: z.enum(STATUSES),
  backOfficeNumber: z.string().nullish(),
  error: z.string().nullish(),
})
export type UploadReply = z.output<typeof uploadReply>
