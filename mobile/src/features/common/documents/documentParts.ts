import type { DocumentType } from '@sales/domain/protocol/documents'
import type * as React from 'react'

import { replaceWith } from '../../../navigation/navigator'
import type { StoredDocument } from '../../../storage/documents'
import { ProposalDetails } from '../customers/ProposalDetails'
import { DeliveryDetails } from '../deliveries/DeliveryDetails'
import { OrderDetails } from '../orders/OrderDetails'
import { PaymentDetails } from '../payments/PaymentDetails'
import { ReportDetails } from '../reports/ReportDetails'
import { ReturnDetails } from '../returns/ReturnDetails'
import { VisitDetails } from '../visits/VisitDetails'

interface Parts<Type extends DocumentType> {
  Details: React.ComponentType<{ document: StoredDocument<Type> }>
  /** Opens its editor, where it has one. */
  edit?(document: StoredDocument<Type>): void
}

const PARTS: { [Type in DocumentType]: Parts<Type> } = {
  order: { Details: OrderDetails, edit: ({ id }) => replaceWith('OrderEditor', { id }) },
  payment: { Details: PaymentDetails, edit: ({ id }) => replaceWith('PaymentEditor', { id }) },
  return: { Details: ReturnDetails, edit: ({ id }) => replaceWith('ReturnEditor', { id }) },
  'outlet-report': {
    Details: ReportDetails,
    edit: ({ id }) => replaceWith('ReportEditor', { id }),
  },
  delivery: {
    Details: DeliveryDetails,
    edit: ({ orderId }) => replaceWith('Delivery', { orderId }),
  },
  visit: { Details: VisitDetails },
  customer: { Details: ProposalDetails, edit: ({ id }) => replaceWith('CustomerProposal', { id }) },
}

export const partsOf = <Type extends DocumentType>(type: Type): Parts<Type> => PARTS[type]
