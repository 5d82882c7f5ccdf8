import { tiersOf } from '@sales/domain/rules/pricing'

import type { Offer } from '../../../storage/queries/catalogue'

/** The prices that begin above one unit, and so differ from the one that a row shows. */
export const volumeTiers = (offer: Offer) =>
  offer.terms ? tiersOf(offer, offer.terms).filter(({ minQty }) => minQty > 1) : []
