import { useTranslation } from 'react-i18next'

import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { describeError } from '../../../i18n/describeError'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { BackOfficeCard } from './BackOfficeCard'
import { DeviceRow } from './DeviceRow'
import { useHealth } from './useHealth'

export function SyncHealthScreen() {
  const { t } = useTranslation(['admin', 'shell'])
  const { data, error, reload } = useHealth()
  const openLog = () => goTo('SyncLog')
  return (
    <Page scroll={false} bar={<ScreenBar title={t('shell:screen.SyncHealth')} />}>
      <RecordList
        items={data?.devices}
        error={error && describeError(error)}
        onRefresh={reload}
        gap={8}
        keyOf={({ id }) => id}
        empty={{ icon: 'phone-portrait-outline', title: t('users.none') }}
        header={
          data && (
            <>
              <BackOfficeCard backOffice={data.backOffice} onPress={openLog} />
              <SectionTitle
                title={t('health.devices')}
                actionLabel={t('log.title')}
                onSeeAll={openLog}
              />
            </>
          )
        }
        renderItem={(device) => <DeviceRow device={device} />}
      />
    </Page>
  )
}
