import { findReturnGaps, type ReturnGap } from '@sales/domain/rules/returning'
import { totalOf } from '@sales/domain/rules/money'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { Card } from '../../../components/ui/Card'
import { FieldError } from '../../../components/ui/FieldError'
import { Input } from '../../../components/ui/Input'
import { Page } from '../../../components/ui/Page'
import { finishTyping } from '../../../components/ui/QuantityStepper'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { SelectField } from '../../../components/ui/SelectField'
import { TotalBar } from '../../../components/ui/TotalBar'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { useSavedDraft } from '../../../hooks/useSavedDraft'
import { replaceWith } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useWorkspace } from '../../../state/session'
import {
  postReturn,
  saveReturn,
  setReturnedQty,
  type ReturnDraft,
} from '../../../storage/commands/fieldDrafts'
import { CustomerHeading } from '../customers/CustomerHeading'
import { EarlierRejection } from '../documents/EarlierRejection'
import { PhotoInput } from '../photos/PhotoInput'
import { QuantityRow } from './QuantityRow'
import { ReturnedGoodsPicker } from './ReturnedGoodsPicker'

export function ReturnForm({ start }: { start: () => ReturnDraft }) {
  const { t } = useTranslation(['fieldwork', 'common'])
  const workspace = useWorkspace()
  const format = useFormat()
  const { draft, change, changeLater, settled } = useSavedDraft(start, saveReturn)
  const [isPicking, setPicking] = React.useState(false)
  const [tried, setTried] = React.useState(false)
  const { other, ...named } = t('return.reasons', { returnObjects: true })
  const reasons: string[] = Object.values(named)
  const isOwnReason = draft.reason !== null && !reasons.includes(draft.reason)

  const gapText = (gap: ReturnGap) =>
    tried && findReturnGaps(draft).includes(gap) ? t(`return.gap.${gap}`) : undefined

  const setQty = (productId: string, qty: number) =>
    changeLater(async (now) => ({ lines: await setReturnedQty(workspace, now, productId, qty) }))

  function handlePick(productId: string) {
    setPicking(false)
    if (!draft.lines.some((line) => line.productId === productId)) setQty(productId, 1)
  }

  const post = useAction(async () => {
    finishTyping()
    const ready = await settled()
    setTried(true)
    const [gap] = findReturnGaps(ready)
    if (gap) return toast(t(`return.gap.${gap}`), { tone: 'error' })
    await postReturn(workspace, ready)
    toast(t('return.posted'))
    replaceWith('Document', { type: 'return', id: ready.id })
  })

  return (
    <Page
      bar={<ScreenBar title={t('common:documentType.return')} />}
      footer={
        <TotalBar
          label={t('return.refund')}
          total={format.money(totalOf(draft.lines))}
          note={t('draftSaved')}
        >
          <AppButton label={t('common:post')} busy={post.busy} onPress={post.run} />
        </TotalBar>
      }
    >
      <EarlierRejection draft={draft} />
      <CustomerHeading draft={draft} />
      <Card className="gap-3">
        <SectionTitle title={t('return.goods')} icon="cube-outline" />
        {draft.lines.map(({ productId, name, qty, price }) => (
          <QuantityRow
            key={productId}
            productId={productId}
            name={name}
            note={format.money(price)}
            qty={qty}

            onChange={(next) => setQty(productId, next)}
            onRemove={() =>
              changeLater(async ({ lines }) => ({
                lines: lines.filter((line) => line.productId !== productId),
              }))
            }
          />
        ))}
        <FieldError text={gapText('lines')} />
        <AppButton
          kind="secondary"
          icon="add"
          label={t('addProduct')}
          onPress={() => setPicking(true)}
        />
      </Card>
      <SelectField
        label={t('common:reason')}
        error={isOwnReason ? undefined : gapText('reason')}
        value={isOwnReason ? other : draft.reason}
        options={[...reasons, other].map((label) => ({ value: label, label }))}
        onChange={(reason) => change(() => ({ reason: reason === other ? '' : reason }))}
      />
      {isOwnReason && (
        <Input
          multiline
          maxLength={2000}
          label={t('return.ownReason')}
          error={gapText('reason')}
          value={draft.reason ?? ''}
          onChangeText={(reason) => change(() => ({ reason }))}
        />
      )}
      <Card className="gap-3">
        <SectionTitle title={t('return.photos')} icon="camera-outline" />
        <PhotoInput value={draft.photoIds} onChange={(photoIds) => change(() => ({ photoIds }))} />
        <FieldError text={gapText('photos')} />
      </Card>
      {isPicking && (
        <ReturnedGoodsPicker draft={draft} onPick={handlePick} onClose={() => setPicking(false)} />
      )}
    </Page>
  )
}
