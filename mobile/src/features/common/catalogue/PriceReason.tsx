import type { Quote } from '@sales/domain/rules/pricing'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/ui/AppText'
import { useFormat } from '../../../hooks/useFormat'
import type { Offer } from '../../../storage/queries/catalogue'

type Priced = Pick<Offer, 'terms' | 'unit'>

/** Words why a price is what it is, such as "Wholesale 100.00 − 5% (contract D-17)". */
export function usePriceReason() {
  const { t } = useTranslation('catalogue')
  const format = useFormat()

  return ({ terms, unit }: Priced, quote: Quote | null): string => {
    if (!terms || !quote) return t('noPrice')
    const { special, listPrice, discountPct } = quote
    const { priceTypeId, priceTypeName, number } = terms.contract
    const listName = priceTypeName ?? t(priceTypeId ? 'reason.list' : 'reason.base')
    const discount = discountPct > 0 ? ` − ${format.percent(discountPct)}` : ''
    const sum = `${listName} ${format.amount(listPrice ?? 0)}${discount}`
    if (!special) return t('reason.contract', { sum, number })

    const isFixed = special.price !== null
    const kind = isFixed ? 'fixed' : special.productId ? 'discount' : 'groupDiscount'
    const conditions = [
      t(`reason.${kind}`),
      special.minQty && t('reason.from', { quantity: format.quantity(special.minQty, unit) }),
      special.validTo && t('reason.until', { day: format.shortDay(special.validTo) }),
    ]
      .filter(Boolean)
      .join(' ')
    return isFixed ? conditions : `${sum} (${conditions})`
  }
}

type Props = { offer: Priced; quote: Quote | null }

export function PriceReason({ offer, quote }: Props) {
  const reasonOf = usePriceReason()
  return (
    <AppText variant="label" tone={!quote ? 'error' : quote.special ? 'success' : 'muted'}>
      {reasonOf(offer, quote)}
    </AppText>
  )
}
