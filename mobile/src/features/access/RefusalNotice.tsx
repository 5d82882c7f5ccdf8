import { useTranslation } from 'react-i18next'

import { Notice } from '../../components/ui/Notice'
import { describeError } from '../../i18n/describeError'
import { CopyableValue } from '../common/CopyableValue'
import { LockNotice } from './LockNotice'
import type { Failure } from './useAttempt'

const ADVISED = [
  'device_not_registered',
  'subscription_inactive',
  'messenger_not_linked',
  'messenger_unavailable',
  'unauthorized',
] as const

/** Why the user is not let in, and what they can do about it. */
export function RefusalNotice({ failure: { error, code, details } }: { failure: Failure }) {
  const { t } = useTranslation('access')
  if (code === 'locked') return <LockNotice seconds={Number(details.secondsLeft ?? 300)} />
  const advised = ADVISED.find((candidate) => candidate === code)
  return (
    <Notice tone="error" title={describeError(error)} text={advised && t(`advice.${advised}`)}>
      {typeof details.deviceId === 'string' && (
        <CopyableValue label={t('deviceId')} value={details.deviceId} testID="device-id" />
      )}
    </Notice>
  )
}
