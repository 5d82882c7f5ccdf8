import { addDays, type Day } from '@sales/domain/rules/calendar'
import { summariseStops } from '@sales/domain/rules/stops'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { Band } from '../../../components/ui/Band'
import { FilterChips } from '../../../components/ui/FilterChips'
import { LabelValue } from '../../../components/ui/LabelValue'
import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { useToday } from '../../../hooks/useClock'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useRefresh } from '../../../hooks/useRefresh'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { listStops } from '../../../storage/queries/stops'
import { LoadSheet } from './LoadSheet'
import { StopCard } from './StopCard'

export function DeliveriesScreen() {
  const { t } = useTranslation()
  const format = useFormat()
  const today = useToday()
  const refresh = useRefresh()
  const { data: all, error } = useLiveQuery(listStops, today)
  const [chosenDay, chooseDay] = React.useState<Day>()
  const [showsLoad, setShowsLoad] = React.useState(false)

  const stopsOn = (day: Day) => all?.filter((stop) => stop.day === day)
  const days = [...new Set([today, addDays(today, 1), ...(all ?? []).map(({ day }) => day)])].sort()
  const day = chosenDay && days.includes(chosenDay) ? chosenDay : today
  const stops = stopsOn(day)
  const names = {
    [addDays(today, -1)]: t('yesterday'),
    [today]: t('today'),
    [addDays(today, 1)]: t('tomorrow'),
  }
  const options = days.map((value) => ({
    value,
    label: names[value] ?? format.shortDay(value),
    count: stopsOn(value)?.length,
  }))

  return (
    <Page
      scroll={false}
      bar={<ScreenBar title={t('shell:screen.Deliveries')} />}
      band={
        <Band>
          <FilterChips options={options} value={day} onChange={chooseDay} />
        </Band>
      }
    >
      <RecordList
        items={stops}
        error={error}
        keyOf={({ order }) => order.id}
        renderItem={(stop) => <StopCard stop={stop} />}
        empty={{ icon: 'car-outline', title: t('deliveries:none'), text: t('deliveries:noneText') }}
        header={
          !!stops?.length && (
            <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
              <LabelValue
                large
                label={t('deliveries:toCollect')}
                value={format.money(summariseStops(stops).toCollect)}
                className="grow"
              />
              <AppButton
                small
                kind="secondary"
                icon="cube-outline"
                label={t('deliveries:loadSheet')}
                onPress={() => setShowsLoad(true)}
              />
            </View>
          )
        }
        {...refresh}
      />
      {showsLoad && <LoadSheet stops={stops ?? []} onClose={() => setShowsLoad(false)} />}
    </Page>
  )
}
