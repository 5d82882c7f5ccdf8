import type { OrderLine } from '@sales/domain/entities/orders'
import type { Row } from '@sales/domain/entities/registry'
import { orderValue } from '@sales/domain/rules/credit'
import { lineAmount } from '@sales/domain/rules/money'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { Divider } from '../../../components/ui/Divider'
import { LabelValue } from '../../../components/ui/LabelValue'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { Tag } from '../../../components/ui/Tag'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useCan } from '../../../state/session'
import { findContractNumber } from '../../../storage/queries/orders'

const LINES_AT_FIRST = 30

function PostedLine({ line, isFlagged }: { line: OrderLine; isFlagged: boolean }) {
  const { t } = useTranslation('orders')
  const format = useFormat()
  const seesPrices = useCan('seePrices')
  const { qty, price, unit, expectedPrice, markCodes } = line
  const confirmed = line.confirmedQty ?? qty
  const delivered = line.deliveredQty ?? confirmed
  return (
    <View className="gap-1">
      <AppText variant="strong">{line.name}</AppText>
      <LabelValue
        inline
        label={`${format.quantity(qty, unit)} × ${format.amount(price)}`}
        value={format.amount(lineAmount(line))}
      />
      {confirmed !== qty && (
        <Tag
          tone="waiting"
          label={t('confirmedQty', { quantity: format.quantity(confirmed, unit) })}
        />
      )}
      {delivered !== confirmed && (
        <Tag
          tone="waiting"
          label={t('deliveredQty', { quantity: format.quantity(delivered, unit) })}
        />
      )}
      {isFlagged && seesPrices && price < (expectedPrice ?? price) && (
        <Tag
          tone="error"
          label={t('belowRule', { price: format.amount(expectedPrice ?? price) })}
        />
      )}
      {!!markCodes?.length && (
        <Tag
          tone="neutral"
          icon="qr-code-outline"
          label={t('codes', { count: markCodes.length })}
        />
      )}
    </View>
  )
}

export function OrderDetails({ document: order }: { document: Row<'orders'> }) {
  const { t } = useTranslation(['orders', 'common'])
  const format = useFormat()
  const { data: contractNumber } = useLiveQuery(findContractNumber, order.contractId)
  const [shown, setShown] = React.useState(LINES_AT_FIRST)
  const { lines, total } = order
  const value = orderValue(order)

  return (
    <>
      <Card className="gap-2">
        {!!contractNumber && <LabelValue inline label={t('contract')} value={contractNumber} />}
        <LabelValue inline label={t('deliveryDate')} value={format.day(order.deliveryDate)} />
        {!!order.comment && <LabelValue label={t('common:comment')} value={order.comment} />}
      </Card>
      <Card className="gap-3">
        <SectionTitle icon="cube-outline" title={t('lineCount', { count: lines.length })} />
        {lines.slice(0, shown).map((line, index) => (
          <React.Fragment key={index}>
            <PostedLine line={line} isFlagged={order.flags.includes('price_below_rule')} />
            <Divider />
          </React.Fragment>
        ))}
        {shown < lines.length && (
          <AppButton kind="link" label={t('common:showMore')} onPress={() => setShown(shown * 4)} />
        )}
        {value !== total && <LabelValue inline label={t('ordered')} value={format.money(total)} />}
        <LabelValue
          inline
          large
          tone="brand"
          label={t('common:total')}
          value={format.money(value)}
        />
      </Card>
    </>
  )
}
