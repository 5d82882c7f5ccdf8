import type { Row } from '@sales/domain/entities/registry'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { Notice } from '../../../components/ui/Notice'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { useWorkspace } from '../../../state/session'
import type { LeftOut } from '../../../storage/commands/orderDrafts'
import { acknowledgeMoves } from '../../../storage/commands/repricing'
import type { Buyer } from '../../../storage/queries/orders'
import { EarlierRejection } from '../../common/documents/EarlierRejection'

type Props = { order: Row<'orders'>; buyer: Buyer | null | undefined; leftOut?: LeftOut | null }

const MOST_NAMED = 5

/** All that the agent should know before posting, most serious first. */
export function DraftNotices({ order, buyer, leftOut }: Props) {
  const { t } = useTranslation('orders')
  const format = useFormat()
  const workspace = useWorkspace()
  const acknowledge = useAction(() => acknowledgeMoves(workspace, order.id))

  const unpriced = order.lines.filter((line) => line.unpriced).map(({ name }) => name)
  const moves = order.lines.flatMap(({ name, price, moved, unpriced: isUnpriced }) =>
    moved?.by === 'terms' && !isUnpriced
      ? [`${name}: ${format.amount(moved.from)} → ${format.amount(price)}`]
      : [],
  )
  const firstOf = (rows: readonly string[]) =>
    [
      ...rows.slice(0, MOST_NAMED),
      ...(rows.length > MOST_NAMED ? [t('andMore', { number: rows.length - MOST_NAMED })] : []),
    ].join('\n')

  return (
    <>
      {buyer === null && <Notice tone="error" title={t('customerGone')} />}
      {buyer?.blocked && (
        <Notice tone="error" title={t('refusal.customer_blocked')} text={buyer.blockReason} />
      )}
      <EarlierRejection draft={order} />
      {unpriced.length > 0 && (
        <Notice tone="error" title={t('lostPrices')} text={firstOf(unpriced)} />
      )}
      {moves.length > 0 && (
        <Notice
          tone="waiting"
          icon="pricetags-outline"
          title={t('pricesMoved', { count: moves.length })}
          text={firstOf(moves)}
        >
          <AppButton small kind="secondary" label={t('seen')} onPress={acknowledge.run} />
        </Notice>
      )}
      {leftOut === null && order.lines.length === 0 && <Notice title={t('fill.nothing')} />}
      {!!leftOut?.notOnSale.length && (
        <Notice tone="waiting" title={t('fill.notOnSale')} text={leftOut.notOnSale.join(', ')} />
      )}
      {!!leftOut?.toScan.length && (
        <Notice icon="qr-code-outline" title={t('fill.toScan')} text={leftOut.toScan.join(', ')} />
      )}
    </>
  )
}
