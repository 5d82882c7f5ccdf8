import type { Account, Invite, OneTimeCode } from '@sales/domain/protocol/admin'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { ListRow } from '../../../components/ui/ListRow'
import { Notice } from '../../../components/ui/Notice'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { Sheet } from '../../../components/ui/Sheet'
import { Tag } from '../../../components/ui/Tag'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { createInvite, issueOneTimeCode } from '../../../services/api/admin'
import { useWorkspace } from '../../../state/session'
import { CopyableValue } from '../../common/CopyableValue'
import { NewPasswordSheet } from './NewPasswordSheet'
import { QrPicture } from './QrPicture'

/** The ways in which an admin gets someone into their account. */
export function EntryCard({ user, onChanged }: { user: Account; onChanged: () => void }) {
  const { t } = useTranslation('admin')
  const format = useFormat()
  const workspace = useWorkspace()
  const [shown, setShown] = React.useState<Invite | OneTimeCode | 'password' | null>(null)
  const inviting = useAction(async () => setShown(await createInvite(workspace, user.id)))
  const issuing = useAction(async () => setShown(await issueOneTimeCode(workspace, user.id)))
  const issued = shown === 'password' ? null : shown

  function close() {
    setShown(null)
    onChanged()
  }

  return (
    <Card className="gap-3">
      <SectionTitle icon="log-in-outline" title={t('entry.title')} />
      {user.messengerLinked ? (
        <Tag tone="success" icon="checkmark" label={t('entry.linked')} />
      ) : (
        <Notice tone="waiting" title={t('concern.notLinked')} text={t('entry.notLinkedText')} />
      )}
      <ListRow
        icon="qr-code-outline"
        title={t('entry.invite')}
        subtitle={t('entry.inviteNote')}
        onPress={() => void inviting.run()}
      />
      <ListRow
        icon="keypad-outline"
        hue="amber"
        title={t('entry.code')}
        subtitle={t('entry.codeNote')}
        onPress={() => void issuing.run()}
      />
      <ListRow
        icon="key-outline"
        hue="indigo"
        title={t('entry.password')}
        subtitle={t('entry.passwordNote')}
        onPress={() => setShown('password')}
      />

      {issued && 'link' in issued && (
        <Sheet visible title={t('entry.inviteFor', { name: user.name })} onClose={close}>
          <QrPicture text={issued.link} label={t('entry.qr')} />
          <AppText>{t('entry.inviteText', { time: format.dateTime(issued.expiresAt) })}</AppText>
          {!issued.telegramUrl && (
            <Notice tone="waiting" title={t('entry.noBot')} text={t('entry.noBotText')} />
          )}
          <CopyableValue label={t('entry.link')} value={issued.link} testID="invite-link" />
        </Sheet>
      )}
      {issued && 'code' in issued && (
        <Sheet visible title={t('entry.code')} onClose={close}>
          <CopyableValue large label={user.name} value={issued.code} testID="one-time-code" />
          <AppText>{t('entry.codeText', { time: format.time(issued.expiresAt) })}</AppText>
        </Sheet>
      )}
      {shown === 'password' && <NewPasswordSheet userId={user.id} onClose={close} />}
    </Card>
  )
}
