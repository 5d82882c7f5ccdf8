import type { Money } from '@sales/domain/rules/money'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { LabelValue } from '../../../components/ui/LabelValue'
import { ProgressBar } from '../../../components/ui/ProgressBar'
import { StatusPill } from '../../../components/ui/StatusPill'
import { Tag } from '../../../components/ui/Tag'
import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'
import { useCan } from '../../../state/session'
import type { CardContract } from '../../../storage/queries/customerCard'
import { CREDIT_TONES, CreditFigure } from './BalanceFigures'
import { useCustomerWords } from './useCustomerWords'

export const VALIDITY_TONES = {
  active: 'success',
  expiring: 'waiting',
  upcoming: 'progress',
  expired: 'neutral',
} as const

type Props = { contract: CardContract; exposure: Money }

export function ContractCard({ contract, exposure }: Props) {
  const { t } = useTranslation(['customers', 'common'])
  const format = useFormat()
  const words = useCustomerWords()
  const seesPrices = useCan('seePrices')
  const administers = useCan('administer')
  const { id, customerId, creditLimit, credit, validity, paymentTermDays } = contract
  const title = t('contractNumber', contract)
  return (
    <Card className="gap-2" testID="contract">
      <View className="flex-row items-center gap-3">
        <AppText variant="subheading" tone={contract.isValid ? 'main' : 'muted'} className="flex-1">
          {title}
        </AppText>
        <StatusPill label={t(`validity.${validity}`)} tone={VALIDITY_TONES[validity]} />
      </View>
      {seesPrices && (
        <>
          <LabelValue inline label={t('field.priceTypeId')} value={words.priceType(contract)} />
          <LabelValue
            inline
            label={t('field.discountPct')}
            value={format.percent(contract.discountPct)}
          />
        </>
      )}
      <LabelValue
        inline
        label={t('paymentTerm')}
        value={paymentTermDays === null ? '—' : t('days', { count: paymentTermDays })}
      />
      <LabelValue inline label={t('period.label')} value={words.period(contract)} />
      <LabelValue
        inline
        label={t('field.creditLimit')}
        value={creditLimit === null ? t('noLimit') : format.money(creditLimit)}
      />
      {seesPrices && contract.isValid && creditLimit !== null && (
        <View className="gap-2 pt-1">
          <ProgressBar
            label={t('used')}
            value={exposure / creditLimit}
            hue={credit.state === 'noContract' ? 'idle' : CREDIT_TONES[credit.state]}
          />
          <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
            <LabelValue label={t('used')} value={format.money(Math.max(exposure, 0))} />
            <CreditFigure credit={credit} />
          </View>
        </View>
      )}
      {seesPrices && contract.isValid && (
        <AppButton
          kind="secondary"
          small
          icon="pricetags-outline"
          label={t('priceList.title')}
          accessibilityLabel={`${t('priceList.title')}: ${title}`}
          onPress={() => goTo('PriceList', { customerId, contractId: id })}
        />
      )}
      {administers &&
        (contract.source === 'app' ? (
          <AppButton
            kind="secondary"
            small
            icon="create-outline"
            label={t('common:edit')}
            accessibilityLabel={`${t('common:edit')}: ${title}`}
            onPress={() => goTo('ContractEditor', { customerId, id })}
          />
        ) : (
          <Tag tone="neutral" icon="lock-closed-outline" label={t('fromBackOffice')} />
        ))}
    </Card>
  )
}
