import type { PlanTarget } from '@sales/domain/protocol/team'
import { parseTypedMoney, type Money } from '@sales/domain/rules/money'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { NumberInput } from '../../../components/ui/NumberInput'
import { Sheet } from '../../../components/ui/Sheet'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { setPlanTarget } from '../../../services/api/team'
import { useEngine } from '../../../state/session'

type Props = { title: string; target: PlanTarget; onClose: () => void }

export function TargetSheet({ title, target, onClose }: Props) {
  const { t } = useTranslation(['plan', 'common'])
  const format = useFormat()
  const engine = useEngine()
  const { targetAmount: present, month } = target
  const [typed, setTyped] = React.useState(present === null ? '' : format.editableAmount(present))
  const [tried, setTried] = React.useState(false)
  const amount = Math.max(0, parseTypedMoney(typed) ?? 0)

  const store = useAction(async (targetAmount: Money | null) => {
    await setPlanTarget(engine.connected, { ...target, targetAmount })
    await engine.pull()
    onClose()
  })

  function handleSave() {
    setTried(true)
    if (amount > 0) void store.run(amount)
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<AppButton label={t('common:save')} busy={store.busy} onPress={handleSave} />}
    >
      <NumberInput
        autoFocus
        label={t('target')}
        hint={format.month(month)}
        suffix={format.currencySign}
        error={tried && amount === 0 ? t('badAmount') : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={handleSave}
      />
      {present !== null && (
        <AppButton kind="destructive" small label={t('remove')} onPress={() => store.run(null)} />
      )}
    </Sheet>
  )
}
