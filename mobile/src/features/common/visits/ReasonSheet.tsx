import * as React from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { Sheet } from '../../../components/ui/Sheet'
import { useAction } from '../../../hooks/useAction'
import { ReasonField } from './ReasonField'

type Props = {
  visible: boolean
  title: string
  usual: readonly string[]
  confirmLabel: string
  disabled?: boolean
  /** For an owner who keeps the reason in a draft. */
  initialReason?: string
  onReasonChange?: (reason: string) => void
  onConfirm: (reason: string) => Promise<unknown>
  onClose: () => void
  children?: React.ReactNode
}

/** Asks why before an action. What was typed is still there if the sheet is opened again. */
export function ReasonSheet({
  usual,
  confirmLabel,
  disabled,
  initialReason = '',
  onReasonChange,
  onConfirm,
  children,
  ...sheet
}: Props) {
  const { t } = useTranslation('day')
  const [reason, setReason] = React.useState(initialReason)
  const [isMissing, setMissing] = React.useState(false)
  // Focusing it brings the error into view below a long list.
  const field = React.useRef<TextInput>(null)
  const submit = useAction(async () => {
    setMissing(!reason.trim())
    if (!reason.trim()) return field.current?.focus()
    await onConfirm(reason)
    setReason('')
    sheet.onClose()
  })
  return (
    <Sheet
      {...sheet}
      footer={
        <AppButton
          label={confirmLabel}
          disabled={disabled}
          busy={submit.busy}
          onPress={submit.run}
        />
      }
    >
      {children}
      <ReasonField
        ref={field}
        usual={usual}
        value={reason}
        onChange={(typed) => {
          setReason(typed)
          onReasonChange?.(typed)
        }}
        error={isMissing && !reason.trim() ? t('reasonMissing') : undefined}
      />
    </Sheet>
  )
}
