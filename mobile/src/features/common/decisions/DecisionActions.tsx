import type { DocumentRow } from '@sales/domain/entities/entity'
import type { DocumentType } from '@sales/domain/protocol/documents'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { Input } from '../../../components/ui/Input'
import { Sheet } from '../../../components/ui/Sheet'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { decideDocument } from '../../../services/api/team'
import { useEngine } from '../../../state/session'
import { markFlagsSeen } from '../../../storage/commands/flags'
import { callOf } from '../../../storage/queries/decisions'

type Props = { type: DocumentType; document: Pick<DocumentRow, 'id' | 'revision'> }

/** A manager's buttons for a document that waits for them or is flagged. Otherwise nothing. */
export function DecisionActions({ type, document }: Props) {
  const { t } = useTranslation('team')
  const engine = useEngine()
  const { data: call } = useLiveQuery(callOf, type, document.id)
  const [declining, setDeclining] = React.useState(false)
  const [note, setNote] = React.useState('')
  const [lacksNote, setLacksNote] = React.useState(false)

  const see = useAction(() => markFlagsSeen(engine.connected, document))
  const decide = useAction(async (decision: 'approved' | 'declined') => {
    const declined = decision === 'declined'
    if (declined && !note.trim()) return setLacksNote(true)
    const body = { decision, revision: document.revision, note: declined ? note : null }
    await decideDocument(engine.connected, document.id, body)
    setDeclining(false)
    toast(t(`decisions.${decision}`))
    await engine.pull()
    await markFlagsSeen(engine.connected, document)
  })

  if (!call) return null
  if (call === 'look') {
    return <AppButton kind="secondary" label={t('decisions.markSeen')} onPress={see.run} />
  }
  return (
    <View className="flex-row gap-3">
      <AppButton
        kind="destructive"
        label={t('decisions.decline')}
        disabled={decide.busy}
        onPress={() => setDeclining(true)}
        className="flex-1"
      />
      <AppButton
        kind="success"
        label={t('decisions.approve')}
        busy={decide.busy && !declining}
        onPress={() => decide.run('approved')}
        className="flex-1"
      />
      <Sheet
        visible={declining}
        title={t('decisions.declineTitle')}
        onClose={() => setDeclining(false)}
        footer={
          <AppButton
            label={t('decisions.decline')}
            busy={decide.busy}
            onPress={() => decide.run('declined')}
          />
        }
      >
        <Input
          multiline
          autoFocus
          label={t('decisions.reason')}
          hint={t('decisions.reasonHint')}
          error={lacksNote && !note.trim() ? t('decisions.reasonRequired') : undefined}
          maxLength={2000}
          value={note}
          onChangeText={setNote}
        />
      </Sheet>
    </View>
  )
}
