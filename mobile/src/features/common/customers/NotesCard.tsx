import { MAX_NOTE_LENGTH } from '@sales/domain/entities/customers'
import { mayRemoveNote } from '@sales/domain/rules/notes'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { confirm } from '../../../components/ui/confirm'
import { IconButton } from '../../../components/ui/IconButton'
import { Input } from '../../../components/ui/Input'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { StatusPill } from '../../../components/ui/StatusPill'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { useLeaveGuard } from '../../../hooks/useLeaveGuard'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useWorkspace } from '../../../state/session'
import { addNote, removeNote } from '../../../storage/commands/customerNotes'
import { listNotes } from '../../../storage/queries/customerCard'

export function NotesCard({ customerId }: { customerId: string }) {
  const { t } = useTranslation(['customers', 'common'])
  const format = useFormat()
  const workspace = useWorkspace()
  const { data: notes = [] } = useLiveQuery(listNotes, customerId)
  const [text, setText] = React.useState('')
  const hasText = text.trim() !== ''
  useLeaveGuard(hasText)

  const add = useAction(async () => {
    await addNote(workspace, customerId, text)
    setText('')
  })
  const remove = useAction(async (id: string) => {
    const question = {
      title: t('notes.removeQuestion'),
      confirmLabel: t('common:delete'),
      destructive: true,
    }
    if (await confirm(question)) await removeNote(workspace, id)
  })

  return (
    <Card className="gap-3">
      <SectionTitle icon="chatbox-ellipses-outline" title={t('notes.title')} />
      <Input
        multiline
        label={t('notes.new')}
        hint={t('notes.hint')}
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {hasText && <AppButton small label={t('notes.add')} busy={add.busy} onPress={add.run} />}
      {notes.map((note) => (
        <View
          key={note.id}
          className="flex-row items-start gap-2 rounded-xl bg-page p-3"
          testID="note"
        >
          <View className="flex-1 items-start gap-1">
            <AppText selectable tone="main" className="max-w-full">
              {note.text}
            </AppText>
            <AppText variant="label">{`${note.authorName} · ${format.dateTime(note.createdAt)}`}</AppText>
            {note.status && <StatusPill status={note.status} />}
          </View>
          {mayRemoveNote(workspace.me, note) && (
            <IconButton
              kind="plain"
              icon="trash-outline"
              label={t('notes.remove')}
              onPress={() => remove.run(note.id)}
            />
          )}
        </View>
      ))}
    </Card>
  )
}
