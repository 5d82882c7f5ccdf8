import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  useNavigationState,
} from '@react-navigation/native'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { BrandBar } from '../components/ui/BrandBar'
import { EmptyView } from '../components/ui/EmptyView'
import { IsCovered } from '../hooks/useLiveQuery'
import { useWorkspace } from '../state/session'
import { RouteScreen } from './RouteScreen'
import { routesFor } from './routeTable'
import type { RouteDefinition } from './types'

type Props = { lists: readonly string[]; children: React.ReactNode }

/** A stack that shows its top screen and, beside it, the last list that led there. */
function SplitStack({ lists, children }: Props) {
  const { t } = useTranslation('shell')
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children })
  const top = state.routes[state.index]
  const list = state.routes.filter(({ name }) => lists.includes(name)).at(-1)
  const paneOf = (route: typeof top) =>
    route === list ? 'w-[400px] border-r border-line' : route === top ? 'flex-1' : 'hidden'
  return (
    <NavigationContent>
      <View className="flex-1 flex-row bg-page">
        {state.routes.map((route) => (
          <View key={route.key} className={paneOf(route)}>
            <IsCovered value={route !== top && route !== list}>
              {descriptors[route.key]?.render()}
            </IsCovered>
          </View>
        ))}
        {top === list && (
          <View className="flex-1">
            <BrandBar>
              <View className="h-11" />
            </BrandBar>
            <View className="flex-1 justify-center">
              <EmptyView icon="reader-outline" hue="idle" title={t('pickFromList')} />
            </View>
          </View>
        )}
      </View>
    </NavigationContent>
  )
}

const Split = createNavigatorFactory(SplitStack)()

type Route = { key: string; params?: object }

function DeskScreen({ definition, route }: { definition: RouteDefinition; route: Route }) {
  const isPushed = useNavigationState(({ routes }) => routes[0]?.key !== route.key)
  return <RouteScreen definition={definition} params={route.params} isPushed={isPushed} />
}

export function DeskLayout() {
  const routes = [...routesFor(useWorkspace().me.role)]
  return (
    <Split.Navigator lists={routes.filter(([, { list }]) => list).map(([name]) => name)}>
      {routes.map(([name, definition]) => (
        <Split.Screen key={name} name={name}>
          {({ route }: { route: Route }) => <DeskScreen definition={definition} route={route} />}
        </Split.Screen>
      ))}
    </Split.Navigator>
  )
}
