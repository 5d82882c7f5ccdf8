import type { CustomerDetails } from '@sales/domain/entities/customers'
import type { Row } from '@sales/domain/entities/registry'
import type { Geo } from '@sales/domain/protocol/values'
import type { DetailField } from '@sales/domain/rules/proposals'
import { useTranslation } from 'react-i18next'

import { useFormat } from '../../../hooks/useFormat'
import type { CardContract } from '../../../storage/queries/customerCard'

export const positionText = ({ lat, lon }: Geo) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`

/** How a customer's details and terms read, wherever they are shown. */
export function useCustomerWords() {
  const { t } = useTranslation('customers')
  const format = useFormat()

  function period({ validFrom, validTo }: Pick<Row<'contracts'>, 'validFrom' | 'validTo'>): string {
    const [from, to] = [validFrom, validTo].map((day) => day && format.day(day))
    if (from && to) return `${from} – ${to}`
    if (from) return t('period.from', { day: from })
    return to ? t('period.until', { day: to }) : t('period.open')
  }

  const priceType = ({ priceTypeId, priceTypeName }: CardContract): string =>
    priceTypeName ?? t(priceTypeId ? 'unknownPriceType' : 'basePrice')

  const prices = (contract: CardContract): string =>
    priceType(contract) +
    (contract.discountPct > 0 ? ` −\u00A0${format.percent(contract.discountPct)}` : '')

  /** Empty where the customer has no such detail. */
  function detail(field: DetailField, details: CustomerDetails): string {
    const { contacts, visitDays, geo } = details
    if (field === 'contacts')
      return contacts.map(({ name, phone }) => `${name} ${phone}`.trim()).join('\n')
    if (field === 'visitDays')
      return [...visitDays]
        .sort()
        .map((day) => format.weekday(day))
        .join(', ')
    if (field === 'geo') return geo ? positionText(geo) : ''
    return details[field] ?? ''
  }

  return { period, priceType, prices, detail }
}
