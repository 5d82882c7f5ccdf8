import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyView } from './components/ui/EmptyView'
import { KitProvider } from './components/ui/KitProvider'
import { Page } from './components/ui/Page'
import { AccessFlow } from './features/access/AccessFlow'
import { WorkspaceShell } from './navigation/WorkspaceShell'
import { scheduleBackgroundSync } from './services/device/backgroundSync'
import { isBrowser } from './services/device/deviceIdentity'
import { clearPictureCache } from './services/device/pictureCache'
import { noteGoodStart, retryStartByReloading } from './services/device/reopening'
import { deviceSession } from './services/session/deviceSession'
import type { Session } from './services/session/session'
import { restoreLanguage } from './state/language'
import { EngineContext, SessionContext, useSessionState } from './state/session'

async function start(): Promise<Session> {
  const session = await deviceSession()
  await restoreLanguage(session)
  noteGoodStart()
  // The system may refuse background work; the app then syncs only while it is open.
  scheduleBackgroundSync().catch(() => {})
  return session
}

function SignedInOrNot() {
  const engine = useSessionState((state) => state.engine)
  const isSignedOut = useSessionState((state) => !state.profile)
  React.useEffect(() => {
    if (isSignedOut) clearPictureCache().catch(console.warn)
  }, [isSignedOut])
  if (!engine) return <AccessFlow />
  return (
    <EngineContext value={engine}>
      <WorkspaceShell />
    </EngineContext>
  )
}

function Startup() {
  const { t } = useTranslation()
  const [session, setSession] = React.useState<Session | 'opening' | 'failed'>('opening')
  React.useEffect(() => {
    function fail(error: unknown) {
      console.error(error)
      if (!retryStartByReloading()) setSession('failed')
    }
    if (session === 'opening') start().then(setSession, fail)
  }, [session])

  if (session === 'opening') return <View className="flex-1 bg-brand" />
  if (session === 'failed') {
    // A browser's SQLite worker does not recover from a failed start.
    const retry = () => (isBrowser ? window.location.reload() : setSession('opening'))
    return (
      <Page>
        <EmptyView
          icon="lock-closed-outline"
          title={t('shell:startFailed.title')}
          text={t(isBrowser ? 'shell:startFailed.browser' : 'shell:startFailed.phone')}
          action={{ label: t('retry'), onPress: retry }}
        />
      </Page>
    )
  }
  return (
    <SessionContext value={session}>
      <SignedInOrNot />
    </SessionContext>
  )
}

export default function App() {
  return (
    <KitProvider>
      <Startup />
    </KitProvider>
  )
}
