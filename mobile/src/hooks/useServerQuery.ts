import { useFocusEffect } from '@react-navigation/native'
import * as React from 'react'

import type { Connected } from '../services/sync/phoneFeature'
import { useSyncStatus, useWorkspace } from '../state/session'
import type { Loaded } from './useLiveQuery'

/**
 * Asks the server directly, for what is not synced: when the screen comes into view, when the
 * signal returns, and on `reload`. A failed reload keeps the last answer beside its error.
 * Its arguments follow the same rules as `useLiveQuery`'s.
 */
export function useServerQuery<Data, Args extends unknown[]>(
  query: (connected: Connected, ...args: Args) => Promise<Data>,
  ...args: Args
): Loaded<Data> & { reload: () => void } {
  const connected = useWorkspace()
  const online = useSyncStatus((status) => status.online)
  const [loaded, setLoaded] = React.useState<Loaded<Data> & { key?: string }>({
    data: undefined,
    error: null,
  })
  const [round, reload] = React.useReducer((count: number) => count + 1, 0)
  const [focusings, noteFocus] = React.useReducer((count: number) => count + 1, 0)
  useFocusEffect(noteFocus)
  const ask = React.useEffectEvent(() => query(connected, ...args))
  const argumentsKey = JSON.stringify(args)

  React.useEffect(() => {
    if (focusings === 0) return
    let isLatest = true
    ask().then(
      (data) => isLatest && setLoaded({ data, error: null, key: argumentsKey }),
      (error: unknown) =>
        isLatest &&
        setLoaded((last) => ({
          data: last.key === argumentsKey ? last.data : undefined,
          error,
          key: argumentsKey,
        })),
    )
    return () => void (isLatest = false)
  }, [connected, query, argumentsKey, online, round, focusings])
  return { ...loaded, reload }
}
