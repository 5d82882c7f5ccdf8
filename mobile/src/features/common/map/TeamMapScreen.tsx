import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { EmptyView } from '../../../components/ui/EmptyView'
import { LoadingView } from '../../../components/ui/LoadingView'
import { Notice } from '../../../components/ui/Notice'
import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { useFormat } from '../../../hooks/useFormat'
import { useWideLayout } from '../../../hooks/useWideLayout'
import { describeError } from '../../../i18n/describeError'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { useWorkspace } from '../../../state/session'
import { todayIn } from '../../../storage/workspace'
import { DayStepper } from '../team/DayStepper'
import { TrackCard } from './TrackCard'
import { canShowMap, TrackMap } from './TrackMap'
import { useTeamTracks } from './useTeamTracks'

export function TeamMapScreen(params: ScreenProps<'TeamMap'>) {
  const { t } = useTranslation(['tracking', 'shell', 'common', 'team'])
  const format = useFormat()
  const wide = useWideLayout()
  const today = todayIn(useWorkspace())
  const [day, setDay] = React.useState(params.day ?? today)
  const [userId, setUserId] = React.useState(params.userId ?? null)
  const [wantsMap, setWantsMap] = React.useState(true)
  const { members, drawn, isOffline, error, reload } = useTeamTracks(day, userId)
  const showsMap = canShowMap() && wantsMap && !isOffline && !error

  const actions = [
    { icon: 'refresh' as const, label: t('common:refresh'), onPress: reload },
    {
      icon: wantsMap ? ('list' as const) : ('map-outline' as const),
      label: t(wantsMap ? 'map.view.list' : 'map.view.map'),
      onPress: () => setWantsMap(!wantsMap),
    },
  ]
  const header = (
    <>
      <DayStepper day={day} onChange={setDay} />
      {isOffline && (
        <Notice
          tone="waiting"
          icon="cloud-offline-outline"
          title={t('map.needsConnection')}
          text={t('map.needsConnectionText')}
        />
      )}
      {!canShowMap() && <AppText tone="muted">{t('map.noKey')}</AppText>}
      {userId && (
        <AppButton
          kind="secondary"
          small
          icon="people-outline"
          label={t('map.wholeTeam')}
          onPress={() => setUserId(null)}
        />
      )}
    </>
  )

  return (
    <Page
      scroll={false}
      fullWidth={showsMap}
      bar={
        <ScreenBar
          title={t('shell:screen.TeamMap')}
          actions={actions.slice(0, canShowMap() ? 2 : 1)}
        />
      }
    >
      <View className={`flex-1 ${wide ? 'flex-row-reverse' : ''}`}>
        {showsMap && (
          <View className={`justify-center bg-line-soft ${wide ? 'flex-1' : 'h-[45%]'}`}>
            {!drawn && <LoadingView />}
            {drawn?.length === 0 && (
              <EmptyView
                icon="map-outline"
                hue="idle"
                title={t('map.noTrack')}
                text={t('map.noTrackText')}
              />
            )}
            {!!drawn?.length && (
              <TrackMap tracks={drawn} label={t('map.label', { day: format.day(day) })} />
            )}
          </View>
        )}
        <View className={wide && showsMap ? 'w-[400px]' : 'flex-1'}>
          <RecordList
            items={members}
            header={header}
            error={error ? describeError(error) : null}
            onRetry={reload}
            keyOf={({ id }) => id}
            renderItem={(member) => (
              <TrackCard
                member={member}
                showsVisits={userId !== null}
                onPress={userId ? undefined : () => setUserId(member.id)}
              />
            )}
            empty={{ icon: 'people-circle-outline', title: t('team:empty.title') }}
          />
        </View>
      </View>
    </Page>
  )
}
