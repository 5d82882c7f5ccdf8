import { settleHandIn } from '@sales/domain/rules/cash'
import { parseTypedMoney, type Money } from '@sales/domain/rules/money'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { CheckRow } from '../../../components/ui/CheckRow'
import { Input } from '../../../components/ui/Input'
import { LabelValue } from '../../../components/ui/LabelValue'
import { Notice } from '../../../components/ui/Notice'
import { NumberInput } from '../../../components/ui/NumberInput'
import { Sheet } from '../../../components/ui/Sheet'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { confirmHandIn } from '../../../services/api/cash'
import { useEngine } from '../../../state/session'

type Props = { userId: string; expected: Money; onClose: () => void }

export function HandInSheet({ userId, expected, onClose }: Props) {
  const { t } = useTranslation(['payments', 'common'])
  const format = useFormat()
  const engine = useEngine()
  // One id for the sheet's life, so that trying again after a lost reply records nothing twice.
  const [id] = React.useState(engine.connected.newId)
  const [typed, setTyped] = React.useState(format.editableAmount(Math.max(0, expected)))
  const [writeOffDifference, setWriteOff] = React.useState(false)
  const [note, setNote] = React.useState('')
  const parsed = parseTypedMoney(typed)
  const received = parsed !== null && parsed >= 0 ? parsed : null
  const { difference } = settleHandIn(expected, received ?? expected, writeOffDifference)

  const submit = useAction(async () => {
    if (received === null) return
    const handIn = { id, userId, expected, received, writeOffDifference, note }
    await confirmHandIn(engine.connected, handIn).finally(() => void engine.pull())
    onClose()
    toast(t('handedIn'))
  })

  return (
    <Sheet
      visible
      title={t('takeIn')}
      onClose={onClose}
      footer={
        <AppButton
          label={t('confirmHandIn')}
          disabled={received === null}
          busy={submit.busy}
          onPress={submit.run}
        />
      }
    >
      <LabelValue inline large label={t('expected')} value={format.money(expected)} />
      <NumberInput
        label={t('received')}
        suffix={format.currencySign}
        value={typed}
        onChangeText={setTyped}
        error={received === null ? t('badReceived') : undefined}
      />
      {difference !== 0 && (
        <>
          <Notice
            tone="waiting"
            title={t(difference < 0 ? 'short' : 'over', {
              amount: format.money(Math.abs(difference)),
            })}
            text={t(difference < 0 ? 'shortText' : 'overText')}
          />
          <CheckRow
            label={t('writeOffDifference')}
            value={writeOffDifference}
            onChange={setWriteOff}
          />
        </>
      )}
      <Input label={t('common:comment')} value={note} onChangeText={setNote} maxLength={2000} />
    </Sheet>
  )
}
