import { useTranslation } from 'react-i18next'

import { FigureTile } from '../../../components/ui/FigureTile'
import { Notice } from '../../../components/ui/Notice'
import { Page } from '../../../components/ui/Page'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { TileGrid } from '../../../components/ui/TileGrid'
import { useRefresh } from '../../../hooks/useRefresh'
import { describeError } from '../../../i18n/describeError'
import { goTo } from '../../../navigation/navigator'
import { GreetingBar } from '../../../navigation/ScreenBar'
import { DayCard } from '../../common/home/DayCard'
import { ShortcutGrid } from '../../common/home/ShortcutGrid'
import { TeamOverview } from '../../common/team/TeamOverview'
import { BackOfficeCard } from '../health/BackOfficeCard'
import { DeviceRow } from '../health/DeviceRow'
import { useHealth } from '../health/useHealth'
import { SetupCard } from './SetupCard'

const CONCERNS_SHOWN = 3

export function AdminHome() {
  const { t } = useTranslation('admin')
  const { data, error, reload } = useHealth()
  const { refreshing, onRefresh } = useRefresh()
  const concerns = data?.devices.filter(({ concern }) => concern)
  const unsent = data?.devices.reduce((sum, device) => sum + (device.unsent ?? 0), 0)
  const openHealth = () => goTo('SyncHealth')

  function refresh() {
    reload()
    onRefresh()
  }

  return (
    <Page bar={<GreetingBar />} refreshing={refreshing} onRefresh={refresh}>
      <SetupCard />
      <DayCard />
      <TileGrid columns={3}>
        <FigureTile
          icon="people-outline"
          hue="indigo"
          label={t('home.users')}
          value={String(data?.devices.length ?? '—')}
          onPress={() => goTo('Users')}
          testID="active-users"
        />
        <FigureTile
          icon="cloud-upload-outline"
          hue="amber"
          label={t('home.unsent')}
          value={String(unsent ?? '—')}
          onPress={openHealth}
          testID="unsent-on-phones"
        />
        <FigureTile
          icon="hourglass-outline"
          hue="cyan"
          label={t('home.waiting')}
          value={String(data?.backOffice.waiting ?? '—')}
          onPress={openHealth}
          testID="waiting-for-back-office"
        />
      </TileGrid>
      {!!error && (
        <Notice
          tone="neutral"
          title={t('home.noHealth')}
          text={describeError(error)}
          onPress={reload}
        />
      )}
      {data && <BackOfficeCard backOffice={data.backOffice} onPress={openHealth} />}
      {concerns?.length === 0 && <Notice tone="success" title={t('home.allWell')} />}
      {!!concerns?.length && (
        <SectionTitle
          title={t('home.attention', { number: concerns.length })}
          onSeeAll={openHealth}
        />
      )}
      {concerns?.slice(0, CONCERNS_SHOWN).map((device) => (
        <DeviceRow key={device.id} device={device} />
      ))}
      <ShortcutGrid />
      <SectionTitle title={t('home.field')} />
      <TeamOverview />
    </Page>
  )
}
