import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../components/ui/AppText'
import { Icon } from '../components/ui/Icon'
import { ProgressBar } from '../components/ui/ProgressBar'
import { Touchable } from '../components/ui/Touchable'
import { useFormat } from '../hooks/useFormat'
import { useLiveQuery } from '../hooks/useLiveQuery'
import { describeError } from '../i18n/describeError'
import { useEngine, useSyncStatus } from '../state/session'
import { lastSyncTime } from '../storage/queries/syncState'

/** Says when the screen may be out of date, and how far a long pull has come. */
export function SyncBanner() {
  const { t } = useTranslation('shell')
  const format = useFormat()
  const engine = useEngine()
  const { online, progress, failure } = useSyncStatus((status) => status)
  const { data: syncedAt } = useLiveQuery(lastSyncTime)

  if (online && !failure) {
    if (!progress && syncedAt !== null) return syncedAt ? <View testID="synced" /> : null
    return (
      <View className="gap-1.5 bg-progress-wash px-4 py-2" testID="sync-progress">
        <AppText variant="label" tone="progress">
          {t('firstSync')}
        </AppText>
        <ProgressBar
          label={t('firstSync')}
          hue="progress"
          value={progress ? progress.done / progress.total : 0}
        />
      </View>
    )
  }

  const offlineText = syncedAt
    ? t('offline', { time: format.dateTime(syncedAt) })
    : t(syncedAt === null ? 'offlineNeverSynced' : 'offlineBrief')
  const text = online ? t('syncFailed', { reason: describeError(failure) }) : offlineText
  return (
    <Touchable
      onPress={() => engine.wake()}
      accessibilityLabel={text}
      className="min-h-11 flex-row items-center gap-2 bg-waiting-fill px-4 py-1"
    >
      <Icon name={online ? 'warning-outline' : 'cloud-offline-outline'} size={18} hue="waiting" />
      <AppText variant="label" tone="waiting" weight="semibold" className="flex-1">
        {text}
      </AppText>
      <Icon name="refresh" size={18} hue="waiting" />
    </Touchable>
  )
}
