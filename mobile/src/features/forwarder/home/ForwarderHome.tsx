import { summariseStops } from '@sales/domain/rules/stops'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AwaitsFirstSync } from '../../../components/ui/AwaitsFirstSync'
import { FailureView } from '../../../components/ui/FailureView'
import { FigureTile } from '../../../components/ui/FigureTile'
import { Notice } from '../../../components/ui/Notice'
import { Page } from '../../../components/ui/Page'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { TileGrid } from '../../../components/ui/TileGrid'
import { useToday } from '../../../hooks/useClock'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useRefresh } from '../../../hooks/useRefresh'
import { goTo } from '../../../navigation/navigator'
import { GreetingBar } from '../../../navigation/ScreenBar'
import { cashOnHand } from '../../../storage/queries/cash'
import { listStops } from '../../../storage/queries/stops'
import { DayCard } from '../../common/home/DayCard'
import { ProgressLine } from '../../common/home/ProgressLine'
import { RejectedNotice, useRejectedDocuments } from '../../common/home/RejectedNotice'
import { ShortcutGrid } from '../../common/home/ShortcutGrid'
import { StopCard } from '../deliveries/StopCard'

const STOPS_AHEAD = 2

export function ForwarderHome() {
  const { t } = useTranslation(['deliveries', 'day'])
  const format = useFormat()
  const today = useToday()
  const refresh = useRefresh()
  const awaitsFirstSync = React.useContext(AwaitsFirstSync)
  const rejected = useRejectedDocuments()
  const { data: all, error } = useLiveQuery(listStops, today)
  const { data: cash = 0 } = useLiveQuery(cashOnHand)
  const stops = all?.filter(({ day }) => day === today) ?? []
  const { left, delivered, failed, total, toCollect } = summariseStops(stops)
  const openRound = () => goTo('Deliveries')

  return (
    <Page bar={<GreetingBar />} {...refresh}>
      <DayCard kind="red">
        <ProgressLine
          testID="stops-left"
          label={t('stopsLeft')}
          figure={String(left)}
          note={t('roundSoFar', { delivered, failed, total })}
          value={total && delivered / total}
          pending={total && failed / total}
          hue="success"
          onPress={openRound}
        />
      </DayCard>
      <TileGrid>
        <FigureTile
          testID="to-collect"
          icon="cash-outline"
          hue="amber"
          label={t('toCollect')}
          value={format.money(toCollect)}
          onPress={openRound}
        />
        <FigureTile
          testID="cash-on-hand"
          icon="wallet-outline"
          hue="emerald"
          label={t('day:cashOnHand')}
          value={format.money(cash)}
          onPress={() => goTo('Cash')}
        />
      </TileGrid>
      <RejectedNotice documents={rejected} />
      {!!error && <FailureView />}
      {left > 0 && <SectionTitle title={t('nextStops')} onSeeAll={openRound} />}
      {stops.slice(0, Math.min(left, STOPS_AHEAD)).map((stop) => (
        <StopCard key={stop.order.id} stop={stop} />
      ))}
      {all && total === 0 && !awaitsFirstSync && (
        <Notice icon="car-outline" title={t('none')} text={t('noneText')} />
      )}
      {total > 0 && left === 0 && (
        <Notice
          tone="success"
          title={t('roundDone')}
          text={t('day:routeDoneText')}
          onPress={() => goTo('Cash')}
        />
      )}
      <ShortcutGrid />
    </Page>
  )
}
