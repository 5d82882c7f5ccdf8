import type { Invitation } from '@sales/domain/protocol/session'
import { readInviteLink } from '@sales/domain/rules/invite'
import { readServerAddress } from '@sales/domain/rules/serverAddress'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../components/ui/AppButton'
import { Input } from '../../components/ui/Input'
import { useAction } from '../../hooks/useAction'
import { findInvitation, isOurServer } from '../../services/api/access'
import { useSession } from '../../state/session'
import { AccessFrame } from './AccessFrame'
import { InviteScanner } from './InviteScanner'

type Props = {
  /** An address, or the invite that opened the app. */
  initial: string
  onDone: (invitation: Invitation | null) => void
}

/** Even an invite's address is confirmed here first: the password is about to go to it. */
export function ServerStep({ initial, onDone }: Props) {
  const { t } = useTranslation(['access', 'common'])
  const session = useSession()
  const [typed, setTyped] = React.useState(initial)
  const [problem, setProblem] = React.useState<string>()

  const connect = useAction(async (text: string) => {
    const invite = readInviteLink(text)
    const address = readServerAddress(invite?.address ?? text)
    if ('problem' in address) return setProblem(t(`server.${address.problem}`))
    if (!(await isOurServer(address.url))) return setProblem(t('server.silent'))
    await session.useServer(address.url)
    onDone(invite && (await findInvitation(address.url, invite.token)))
  })

  return (
    <AccessFrame title={t('server.title')} subtitle={t('server.subtitle')}>
      <InviteScanner
        onInvite={(link) => {
          setTyped(link)
          setProblem(undefined)
        }}
      />
      <Input
        label={t('server.address')}
        icon="globe-outline"
        placeholder={t('server.example')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        value={typed}
        error={problem}
        onChangeText={(text) => {
          setTyped(text)
          setProblem(undefined)
        }}
        onSubmitEditing={() => void connect.run(typed)}
      />
      <AppButton
        label={t('common:continue')}
        busy={connect.busy}
        onPress={() => void connect.run(typed)}
      />
    </AccessFrame>
  )
}
