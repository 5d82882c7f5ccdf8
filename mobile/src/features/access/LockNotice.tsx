import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '../../components/ui/Notice'

/** Counts from the server's own figure, as the phone's clock may be wrong. */
export function LockNotice({ seconds }: { seconds: number }) {
  const { t } = useTranslation('access')
  const [left, setLeft] = React.useState(seconds)
  React.useEffect(() => {
    const endsAt = Date.now() + seconds * 1000
    const timer = setInterval(() => setLeft(Math.round((endsAt - Date.now()) / 1000)), 1000)
    return () => clearInterval(timer)
  }, [seconds])

  if (left <= 0) return <Notice tone="success" title={t('lockOver')} />
  const time = `${Math.floor(left / 60)}:${String(left % 60).padStart(2, '0')}`
  return (
    <Notice
      tone="waiting"
      icon="lock-closed-outline"
      title={t('refusal.locked')}
      text={t('advice.locked', { time })}
    />
  )
}
