import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { Tag } from '../../../components/ui/Tag'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { useCan } from '../../../state/session'
import {
  listSpecialPrices,
  type CustomerCard,
  type ListedSpecialPrice,
} from '../../../storage/queries/customerCard'
import { AmountRow } from '../AmountRow'
import { ContractCard, VALIDITY_TONES } from './ContractCard'
import { useCustomerWords } from './useCustomerWords'

const PAGE = 20

type RowProps = { special: ListedSpecialPrice; usualContractId: string | undefined }

function SpecialPriceRow({ special, usualContractId }: RowProps) {
  const { t } = useTranslation('customers')
  const format = useFormat()
  const words = useCustomerWords()
  const administers = useCan('administer')
  const { id, customerId, productId, price, discountPct, minQty, contractNumber, validity } =
    special
  const isLocked = administers && special.source === 'backOffice'
  const contractId = special.contractId ?? usualContractId
  const edit = () => goTo('SpecialPriceEditor', { customerId, id })
  const showProduct = productId ? () => goTo('Product', { id: productId, contractId }) : undefined
  const conditions = [
    special.groupId && t('wholeGroup'),
    minQty && t('fromQuantity', { quantity: format.quantity(minQty, special.unit) }),
    contractNumber && t('contractNumber', { number: contractNumber }),
    words.period(special),
  ]
  return (
    <View className="gap-1" testID="special-price">
      <AmountRow
        title={special.targetName ?? '—'}
        subtitle={conditions.filter(Boolean).join(' · ')}
        amount={price === null ? `−${format.percent(discountPct ?? 0)}` : format.money(price)}
        onPress={administers && !isLocked ? edit : showProduct}
      />
      <View className="flex-row flex-wrap gap-1.5">
        {validity !== 'active' && (
          <Tag tone={VALIDITY_TONES[validity]} label={t(`validity.${validity}`)} />
        )}
        {isLocked && <Tag tone="neutral" icon="lock-closed-outline" label={t('fromBackOffice')} />}
      </View>
    </View>
  )
}

export function TermsSection({ card }: { card: CustomerCard }) {
  const { t } = useTranslation(['customers', 'common'])
  const customerId = card.customer.id
  const seesPrices = useCan('seePrices')
  const administers = useCan('administer')
  const [limit, setLimit] = React.useState(PAGE)
  const { data: specials } = useLiveQuery(listSpecialPrices, customerId, limit + 1)
  return (
    <>
      {card.contracts.map((contract) => (
        <ContractCard key={contract.id} contract={contract} exposure={card.account.exposure} />
      ))}
      {card.contracts.length === 0 && <AppText tone="muted">{t('noContracts')}</AppText>}
      {administers && (
        <AppButton
          kind="secondary"
          small
          icon="add"
          label={t('newContract')}
          onPress={() => goTo('ContractEditor', { customerId })}
        />
      )}
      {seesPrices && specials && (
        <Card className="gap-3">
          <SectionTitle icon="pricetag-outline" title={t('specialPrices')} />
          {specials.slice(0, limit).map((special) => (
            <SpecialPriceRow
              key={special.id}
              special={special}
              usualContractId={card.contracts.find(({ isValid }) => isValid)?.id}
            />
          ))}
          {specials.length === 0 && <AppText tone="muted">{t('noSpecialPrices')}</AppText>}
          {specials.length > limit && (
            <AppButton
              kind="link"
              label={t('common:showMore')}
              onPress={() => setLimit(limit * 2)}
            />
          )}
          {administers && (
            <AppButton
              kind="secondary"
              small
              icon="add"
              label={t('newSpecialPrice')}
              onPress={() => goTo('SpecialPriceEditor', { customerId })}
            />
          )}
        </Card>
      )}
    </>
  )
}
