import { useTranslation } from 'react-i18next'

import { Divider } from '../../../components/ui/Divider'
import { HeroCard } from '../../../components/ui/HeroCard'
import { LabelValue } from '../../../components/ui/LabelValue'
import { ListRow } from '../../../components/ui/ListRow'
import { Notice } from '../../../components/ui/Notice'
import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'
import { useCan } from '../../../state/session'
import type { CustomerCard } from '../../../storage/queries/customerCard'
import { BalanceFigures } from './BalanceFigures'
import { useCustomerWords } from './useCustomerWords'

/** A longer name needs the card's whole width, or it pushes the figures off the screen. */
const LONGEST_BESIDE_INITIALS = 40

/** What the customer pays and why, owes, and may still order: all on the first screenful. */
export function CardSummary({ card }: { card: CustomerCard }) {
  const { t } = useTranslation('customers')
  const format = useFormat()
  const words = useCustomerWords()
  const seesPrices = useCan('seePrices')
  const { customer, ageing, credit, account } = card
  const usable = seesPrices ? card.contracts.filter(({ isValid }) => isValid) : []
  const underWay = account.exposure - customer.debt
  const specials = (count: number) => count > 0 && t('specialCount', { count })

  return (
    <>
      <HeroCard
        kind="red"
        avatar={customer.name.length > LONGEST_BESIDE_INITIALS ? undefined : customer.name}
        title={customer.name}
        subtitle={customer.address ?? undefined}
      >
        <BalanceFigures inline large {...customer} overdue={ageing.overdue} credit={credit} />
        {seesPrices && underWay !== 0 && (
          <LabelValue
            inline
            tone="muted"
            className="-mt-1.5"
            label={t('underWay')}
            value={format.money(underWay)}
          />
        )}
        {usable.length > 0 && <Divider />}
        {usable.map((contract) => (
          <ListRow
            key={contract.id}
            icon="pricetags-outline"
            title={
              contract.priceTypeName
                ? t('pricesAre', { prices: words.prices(contract) })
                : words.prices(contract)
            }
            subtitle={[t('contractNumber', contract), specials(contract.specialPriceCount)]
              .filter(Boolean)
              .join(' · ')}
            accessibilityLabel={`${t('priceList.title')}: ${words.prices(contract)}, ${contract.number}`}
            onPress={() => goTo('PriceList', { customerId: customer.id, contractId: contract.id })}
          />
        ))}
      </HeroCard>
      {customer.blocked && (
        <Notice
          tone="error"
          icon="lock-closed"
          title={t('block.title')}
          text={customer.blockReason || t('block.text')}
        />
      )}
      {seesPrices && usable.length === 0 && (
        <Notice
          tone="waiting"
          title={t('noValidContract.title')}
          text={t('noValidContract.text')}
        />
      )}
      {usable.map(
        ({ id, number, validity, validTo }) =>
          validity === 'expiring' &&
          validTo && (
            <Notice
              key={id}
              tone="waiting"
              icon="time-outline"
              title={t('expiresOn', { number, day: format.day(validTo) })}
            />
          ),
      )}
    </>
  )
}
