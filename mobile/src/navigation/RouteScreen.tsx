import * as React from 'react'

import { ErrorBoundary } from '../components/ui/ErrorBoundary'
import { goBack, IsPushed } from './navigator'
import type { RouteDefinition } from './types'

type Props = { definition: RouteDefinition; params: object | undefined; isPushed: boolean }

export function RouteScreen({ definition, params, isPushed }: Props) {
  const Screen = definition.screen as React.ComponentType<object>
  return (
    <IsPushed value={isPushed}>
      <ErrorBoundary onReset={goBack}>
        {/* Other parameters mean another subject, so nothing typed for the last one carries over. */}
        <Screen key={JSON.stringify(params)} {...params} />
      </ErrorBoundary>
    </IsPushed>
  )
}
