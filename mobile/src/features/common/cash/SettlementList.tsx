import type { Row } from '@sales/domain/entities/registry'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { Tag } from '../../../components/ui/Tag'
import { useFormat } from '../../../hooks/useFormat'
import { AmountRow } from '../AmountRow'

export function SettlementList({
  settlements,
}: {
  settlements: readonly Row<'cashSettlements'>[]
}) {
  const { t } = useTranslation('payments')
  const format = useFormat()
  if (settlements.length === 0) return null
  return (
    <>
      <SectionTitle title={t('settlements')} />
      {settlements.map(
        ({ id, at, managerName, paymentId, expected, received, writtenOff, note }) => {
          const amount = format.money(Math.abs(received - expected))
          return (
            <Card key={id} className="gap-2" testID="settlement">
              <AmountRow
                title={t(paymentId ? 'writtenOff' : 'handedIn')}
                subtitle={`${format.dateTime(at)} · ${managerName}`}
                amount={format.money(paymentId ? writtenOff : received)}
              />
              {!paymentId && received !== expected && (
                <View className="flex-row flex-wrap gap-2">
                  <Tag
                    tone="waiting"
                    label={t(received < expected ? 'short' : 'over', { amount })}
                  />
                  {writtenOff !== 0 && <Tag tone="neutral" label={t('writtenOff')} />}
                </View>
              )}
              {!!note && <AppText>{note}</AppText>}
            </Card>
          )
        },
      )}
    </>
  )
}
