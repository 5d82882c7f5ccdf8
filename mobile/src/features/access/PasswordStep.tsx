import { zodResolver } from '@hookform/resolvers/zod'
import { loginBody, type Invitation } from '@sales/domain/protocol/session'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import type { z } from 'zod'

import { AppButton } from '../../components/ui/AppButton'
import { FormInput } from '../../components/ui/FormInput'
import { Notice } from '../../components/ui/Notice'
import { useSession, useSessionState } from '../../state/session'
import { AccessFrame } from './AccessFrame'
import { RefusalNotice } from './RefusalNotice'
import { useAttempt, type Failure } from './useAttempt'

export type Credentials = z.output<typeof loginBody>

type Props = {
  login: string
  invitation: Invitation | null
  /** What sent the user back to this step. */
  setback: Failure | null
  onCodeSent: (credentials: Credentials, pendingToken: string) => void
  onChangeServer?: () => void
}

export function PasswordStep({ login, invitation, setback, onCodeSent, onChangeServer }: Props) {
  const { t } = useTranslation(['access', 'common', 'errors'])
  const session = useSession()
  const serverUrl = useSessionState((state) => state.serverUrl ?? '')
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(loginBody, {
      error: ({ code }) => (code === 'too_small' ? 'required' : t('tooLong')),
    }),
    defaultValues: { login, password: '' },
  })
  const attempt = useAttempt(async (credentials: Credentials) =>
    onCodeSent(credentials, await session.requestCode(credentials.login, credentials.password)),
  )
  const submit = () => void handleSubmit((credentials) => attempt.run(credentials))()
  const failure = attempt.busy ? null : (attempt.failure ?? setback)
  const telegramUrl = invitation?.telegramUrl

  return (
    <AccessFrame title={t('common:appName')} subtitle={t('signIn.subtitle')}>
      {failure && <RefusalNotice failure={failure} />}
      {!!telegramUrl && (
        <Notice
          icon="paper-plane-outline"
          title={t('signIn.linkTelegram')}
          text={t('signIn.linkTelegramText')}
          onPress={() => void Linking.openURL(telegramUrl)}
        />
      )}
      <FormInput
        control={control}
        name="login"
        label={t('login')}
        icon="person-outline"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormInput
        control={control}
        name="password"
        label={t('password')}
        icon="lock-closed-outline"
        secure
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <AppButton label={t('signIn.submit')} busy={attempt.busy} onPress={submit} />
      {onChangeServer && (
        <AppButton
          kind="link"
          small
          label={t('server.change', { address: serverUrl.replace(/^https:\/\//, '') })}
          onPress={onChangeServer}
        />
      )}
    </AccessFrame>
  )
}
