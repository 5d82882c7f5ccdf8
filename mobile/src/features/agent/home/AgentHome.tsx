import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AwaitsFirstSync } from '../../../components/ui/AwaitsFirstSync'
import { FailureView } from '../../../components/ui/FailureView'
import { FigureTile } from '../../../components/ui/FigureTile'
import { Page } from '../../../components/ui/Page'
import { TileGrid } from '../../../components/ui/TileGrid'
import { useToday } from '../../../hooks/useClock'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useRefresh } from '../../../hooks/useRefresh'
import { goTo } from '../../../navigation/navigator'
import { GreetingBar } from '../../../navigation/ScreenBar'
import { cashOnHand } from '../../../storage/queries/cash'
import { ordersOfDay } from '../../../storage/queries/day'
import { routeOfDay } from '../../../storage/queries/route'
import { DayCard } from '../../common/home/DayCard'
import { ShortcutGrid } from '../../common/home/ShortcutGrid'
import { Attention } from './Attention'
import { NextVisit } from './NextVisit'
import { PlanProgress } from './PlanProgress'
import { RouteList } from './RouteList'

export function AgentHome() {
  const { t } = useTranslation('day')
  const format = useFormat()
  const today = useToday()
  const awaitsFirstSync = React.useContext(AwaitsFirstSync)
  const refresh = useRefresh()
  const { data: route, error } = useLiveQuery(routeOfDay, today)
  const { data: orders } = useLiveQuery(ordersOfDay, today)
  const { data: cash } = useLiveQuery(cashOnHand)

  return (
    <Page bar={<GreetingBar />} {...refresh}>
      <DayCard>
        <PlanProgress today={today} soldToday={orders?.total ?? 0} />
      </DayCard>
      {!!error && <FailureView />}
      {route && <NextVisit route={route} />}
      <TileGrid>
        <FigureTile
          testID="orders-today"
          icon="cart-outline"
          hue="indigo"
          label={t('ordersToday', { count: orders?.count ?? 0 })}
          value={format.money(orders?.total ?? 0)}
          onPress={() => goTo('Documents')}
        />
        <FigureTile
          testID="cash-on-hand"
          icon="wallet-outline"
          hue="emerald"
          label={t('cashOnHand')}
          value={format.money(cash ?? 0)}
          onPress={() => goTo('Cash')}
        />
      </TileGrid>
      <Attention today={today} />
      {route && !awaitsFirstSync && <RouteList route={route} />}
      <ShortcutGrid />
    </Page>
  )
}
