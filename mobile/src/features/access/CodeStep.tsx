import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../components/ui/AppButton'
import { Input } from '../../components/ui/Input'
import { Notice } from '../../components/ui/Notice'
import { toast } from '../../components/ui/toast'
import { useAction } from '../../hooks/useAction'
import { describeError } from '../../i18n/describeError'
import { isBrowser } from '../../services/device/deviceIdentity'
import { useSession } from '../../state/session'
import { AccessFrame } from './AccessFrame'
import type { Credentials } from './PasswordStep'
import { failureOf, type Failure } from './useAttempt'

const CODE_LENGTH = 6
/** After these no code can help, so the user goes back to the first step. */
const FINAL = ['locked', 'device_not_registered', 'subscription_inactive']

type Props = {
  credentials: Credentials
  firstToken: string
  onLeave: (setback: Failure | null) => void
}

export function CodeStep({ credentials, firstToken, onLeave }: Props) {
  const { t } = useTranslation(['access', 'common'])
  const session = useSession()
  const [pendingToken, setPendingToken] = React.useState(firstToken)
  const [code, setCode] = React.useState('')
  const [problem, setProblem] = React.useState<string>()

  function show(error: unknown) {
    const failure = failureOf(error)
    const { triesLeft } = failure.details
    if (FINAL.includes(failure.code ?? '')) onLeave(failure)
    else if (typeof triesLeft === 'number') setProblem(t('code.wrong', { count: triesLeft }))
    else setProblem(describeError(error))
  }

  const check = useAction(async () => {
    // A slip of the thumb must not cost one of the three tries.
    if (code.length !== CODE_LENGTH) return setProblem(t('code.incomplete'))
    await session.confirmCode(pendingToken, code).catch(show)
  })
  const resend = useAction(() =>
    session.requestCode(credentials.login, credentials.password).then((token) => {
      setPendingToken(token)
      setCode('')
      setProblem(undefined)
      toast(t('code.resent'))
    }, show),
  )

  return (
    <AccessFrame title={t('code.title')} subtitle={t('code.subtitle')}>
      <Input
        label={t('code.label')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        error={problem}
        onChangeText={(text) => {
          setCode(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
          setProblem(undefined)
        }}
        onSubmitEditing={() => void check.run()}
      />
      {isBrowser && (
        <Notice icon="desktop-outline" title={t('code.browser')} text={t('code.browserText')} />
      )}
      <AppButton label={t('common:confirm')} busy={check.busy} onPress={() => void check.run()} />
      <View className="flex-row flex-wrap justify-between">
        <AppButton kind="link" small label={t('common:back')} onPress={() => onLeave(null)} />
        <AppButton
          kind="link"
          small
          label={t('code.resend')}
          busy={resend.busy}
          onPress={() => void resend.run()}
        />
      </View>
    </AccessFrame>
  )
}
