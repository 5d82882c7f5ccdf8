import type { Row } from '@sales/domain/entities/registry'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { Input } from '../../../components/ui/Input'
import { describeError } from '../../../i18n/describeError'
import { useWorkspace } from '../../../state/session'
import { updateDraft } from '../../../storage/documents'

export function OrderComment({ order }: { order: Row<'orders'> }) {
  const { t } = useTranslation(['common', 'orders'])
  const workspace = useWorkspace()
  const [text, setText] = React.useState(order.comment ?? '')
  const [error, setError] = React.useState<string>()

  function handleType(typed: string) {
    setText(typed)
    updateDraft(workspace, 'order', order.id, { comment: typed.trim() || null }).then(
      () => setError(undefined),
      (failure: unknown) => setError(describeError(failure)),
    )
  }

  return (
    <Input
      label={t('comment')}
      multiline
      maxLength={2000}
      value={text}
      onChangeText={handleType}
      error={error}
      hint={t('orders:savedAsTyped')}
    />
  )
}
