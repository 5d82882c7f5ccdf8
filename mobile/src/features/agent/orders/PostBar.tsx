import type { Row } from '@sales/domain/entities/registry'
import { Refusal } from '@sales/domain/protocol/refusal'
import { availableCredit } from '@sales/domain/rules/credit'
import type { Money } from '@sales/domain/rules/money'
import { findCreditBlock } from '@sales/domain/rules/ordering'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { Card } from '../../../components/ui/Card'
import { Divider } from '../../../components/ui/Divider'
import { LabelValue } from '../../../components/ui/LabelValue'
import { finishTyping } from '../../../components/ui/QuantityStepper'
import { Sheet } from '../../../components/ui/Sheet'
import { TotalBar } from '../../../components/ui/TotalBar'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { useWorkspace } from '../../../state/session'
import { postOrder } from '../../../storage/commands/postOrder'
import { CreditRequestPanel } from '../../common/credit/CreditRequestPanel'

type Props = {
  order: Row<'orders'>
  limit: Money | null
  exposure: Money
  approved: boolean
  /** Something in the order itself needs a look. */
  onRefused: () => void
  /** Takes the place of Post while there is nothing to post. */
  onAddProducts?: () => void
}

/** The running total, the credit that it leaves, and Post. */
export function PostBar({ order, limit, exposure, approved, onRefused, onAddProducts }: Props) {
  const { t } = useTranslation(['orders', 'common'])
  const { money } = useFormat()
  const workspace = useWorkspace()
  const [explaining, setExplaining] = React.useState(false)
  const block = findCreditBlock(limit, exposure, order.total)
  const left = availableCredit(limit, exposure + order.total)

  const post = useAction(() => {
    finishTyping()
    return postOrder(workspace, order.id).catch((error: unknown) => {
      const isOverLimit = error instanceof Refusal && error.code === 'credit_limit'
      setExplaining(isOverLimit)
      if (isOverLimit) return
      onRefused()
      throw error
    })
  })

  function creditNote() {
    if (block && approved) return { note: t('credit.approved'), noteTone: 'success' } as const
    if (block)
      return { note: t('credit.over', { amount: money(block.excess) }), noteTone: 'error' } as const
    return left === null ? {} : { note: t('credit.left', { amount: money(left) }) }
  }

  return (
    <>
      <TotalBar label={t('common:total')} total={money(order.total)} {...creditNote()}>
        {order.lines.length === 0 && onAddProducts ? (
          <AppButton label={t('addProducts')} onPress={onAddProducts} />
        ) : (
          <AppButton
            label={t('common:post')}
            disabled={order.lines.length === 0}
            busy={post.busy}
            onPress={post.run}
          />
        )}
      </TotalBar>
      {block && (
        <Sheet visible={explaining} title={t('credit.title')} onClose={() => setExplaining(false)}>
          <Card tone="error" className="gap-2" testID="credit-block">
            <LabelValue inline label={t('credit.limit')} value={money(block.limit)} />
            <LabelValue inline label={t('credit.exposure')} value={money(block.exposure)} />
            <LabelValue inline label={t('credit.order')} value={money(block.total)} />
            <Divider />
            <LabelValue
              inline
              large
              tone="error"
              label={t('credit.excess')}
              value={money(block.excess)}
            />
          </Card>
          <CreditRequestPanel orderId={order.id} />
        </Sheet>
      )}
    </>
  )
}
