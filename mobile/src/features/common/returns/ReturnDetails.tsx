import type { Row } from '@sales/domain/entities/registry'
import { lineAmount } from '@sales/domain/rules/money'
import { refundsTooMuch } from '@sales/domain/rules/returning'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '../../../components/ui/Card'
import { Divider } from '../../../components/ui/Divider'
import { LabelValue } from '../../../components/ui/LabelValue'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { Tag } from '../../../components/ui/Tag'
import { useFormat } from '../../../hooks/useFormat'
import { AmountRow } from '../AmountRow'
import { PhotoGrid } from '../photos/StoredPhoto'

export function ReturnDetails({ document }: { document: Row<'returns'> }) {
  const { t } = useTranslation(['fieldwork', 'common'])
  const format = useFormat()
  return (
    <>
      <Card className="gap-3">
        <SectionTitle title={t('return.goods')} icon="cube-outline" />
        {document.lines.map((line, index) => (
          <View key={index} className="gap-1">
            <AmountRow
              title={line.name}
              subtitle={`${format.quantity(line.qty, line.unit)} × ${format.amount(line.price)}`}
              amount={format.money(lineAmount(line))}
            />
            {document.flags.length > 0 &&
              typeof line.expectedPrice === 'number' &&
              refundsTooMuch(line) && (
                <Tag
                  tone="waiting"
                  label={t('return.aboveExpected', { price: format.money(line.expectedPrice) })}
                />
              )}
          </View>
        ))}
        <Divider />
        <LabelValue inline large label={t('return.refund')} value={format.money(document.total)} />
      </Card>
      <Card className="gap-3">
        <LabelValue label={t('common:reason')} value={document.reason || '—'} />
        <PhotoGrid photoIds={document.photoIds} />
      </Card>
    </>
  )
}
