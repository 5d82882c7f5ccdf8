import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/ui/AppText'
import { Icon } from '../../../components/ui/Icon'
import { ListRow } from '../../../components/ui/ListRow'
import { Sheet } from '../../../components/ui/Sheet'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { previewOf } from '../../../i18n/describeNews'
import { copyText } from '../../../services/device/clipboard'
import { useWorkspace } from '../../../state/session'
import { discardRefused, retryRefused } from '../../../storage/commands/messages'
import type { ChatMessage } from '../../../storage/queries/messages'

type Props = { message: ChatMessage; onReply?: () => void; onClose: () => void }

export function MessageMenu({ message, onReply, onClose }: Props) {
  const { t } = useTranslation(['chat', 'common'])
  const workspace = useWorkspace()
  const { id, seq, text, state, attachment } = message
  const { run } = useAction(async (choice: () => unknown) => {
    await choice()
    onClose()
  })
  const copy = async () => (await copyText(text)) && toast(t('common:copied'))
  const row = (
    icon: React.ComponentProps<typeof Icon>['name'],
    title: string,
    choice: () => unknown,
  ) => <ListRow icon={icon} title={title} chevron={false} onPress={() => run(choice)} />
  return (
    <Sheet visible title={t('message')} onClose={onClose}>
      <AppText tone="muted" numberOfLines={3}>
        {previewOf(message)}
      </AppText>
      {onReply && seq !== null && row('arrow-undo-outline', t('reply'), onReply)}
      {!!text && row('copy-outline', t('common:copy'), copy)}
      {state === 'refused' &&
        attachment?.kind !== 'credit' &&
        row('refresh', t('common:retry'), () => retryRefused(workspace, id))}
      {state === 'refused' &&
        row('trash-outline', t('common:delete'), () => discardRefused(workspace, id))}
    </Sheet>
  )
}
