import { useFocusEffect } from '@react-navigation/native'
import * as React from 'react'

import type { Connected } from '../services/sync/phoneFeature'
import { useSyncStatus, useWorkspace } from '../state/session'
import type { Loaded } from './useLiveQuery'

/**
 * Asks the server directly, for what is not synced: when the screen comes into view, when the
 * signal returns, and on `reload`. Its arguments follow the same rules as `useLiveQuery`'s.
 */
export function useServerQuery<Data, Args extends unknown[]>(
  query: (connected: Connected, ...args: Args) => Promise<Data>,
  ...args: Args
): Loaded<Data> & { reload: () => void } {
  const connected = useWorkspace()
  const online = useSyncStatus((status) => status.online)
  const [loaded, setLoaded] = React.useState<Loaded<Data>>({ data: undefined, error: null })
  const [round, reload] = React.useReducer((count: number) => count + 1, 0)
  const [focusings, noteFocus] = React.useReducer((count: number) => count + 1, 0)
  useFocusEffect(noteFocus)
  const ask = React.useEffectEvent(() => query(connected, ...args))
  const argumentsKey = JSON.stringify(args)

  React.useEffect(() => {
    if (focusings === 0) return
    let isLatest = true
    ask().then(
      (data) => isLatest && setLoaded({ data, error: null }),
      (error: unknown) => isLatest && setLoaded({ data: undefined, error }),
    )
    return () => void (isLatest = false)
  }, [connected, query, argumentsKey, online, round, focusings])
  return { ...loaded, reload }
}
