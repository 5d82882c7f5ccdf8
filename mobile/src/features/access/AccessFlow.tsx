import { Refusal } from '@sales/domain/protocol/refusal'
import type { Invitation } from '@sales/domain/protocol/session'
import { inviteLink, readInviteLink } from '@sales/domain/rules/invite'
import { useLinkingURL } from 'expo-linking'
import * as React from 'react'

import { presetServerUrl } from '../../config/environment'
import { useSessionState } from '../../state/session'
import { CodeStep } from './CodeStep'
import { OrganisationStep } from './OrganisationStep'
import { PasswordStep, type Credentials } from './PasswordStep'
import { ServerStep } from './ServerStep'
import { failureOf, type Failure } from './useAttempt'

type Step =
  | { name: 'server' }
  | { name: 'password'; login: string; setback: Failure | null }
  | { name: 'code'; credentials: Credentials; pendingToken: string }

function SignIn() {
  const serverUrl = useSessionState((state) => state.serverUrl)
  const endedBy = useSessionState((state) => state.endedBy)
  const setback = endedBy ? failureOf(new Refusal(endedBy, endedBy)) : null
  const [step, setStep] = React.useState<Step>(
    serverUrl ? { name: 'password', login: '', setback } : { name: 'server' },
  )
  const [invitation, setInvitation] = React.useState<Invitation | null>(null)
  const [takenToken, setTakenToken] = React.useState<string>()
  const opened = readInviteLink(useLinkingURL() ?? '')
  const invite = !presetServerUrl && opened?.token !== takenToken ? opened : null

  if (invite || step.name === 'server') {
    return (
      <ServerStep
        key={invite?.token}
        initial={invite ? inviteLink(invite.address, invite.token) : (serverUrl ?? '')}
        onDone={(found) => {
          setTakenToken(opened?.token)
          setInvitation(found)
          setStep({ name: 'password', login: found?.login ?? '', setback: null })
        }}
      />
    )
  }
  if (step.name === 'code') {
    return (
      <CodeStep
        credentials={step.credentials}
        firstToken={step.pendingToken}
        onLeave={(setback) => setStep({ name: 'password', login: step.credentials.login, setback })}
      />
    )
  }
  return (
    <PasswordStep
      login={step.login}
      setback={step.setback}
      invitation={invitation}
      onCodeSent={(credentials, pendingToken) =>
        setStep({ name: 'code', credentials, pendingToken })
      }
      onChangeServer={presetServerUrl ? undefined : () => setStep({ name: 'server' })}
    />
  )
}

/** All that comes before an organisation is open: server address, sign-in, code and picker. */
export function AccessFlow() {
  const profile = useSessionState((state) => state.profile)
  return profile ? <OrganisationStep profile={profile} /> : <SignIn />
}
