import { MINUTE_MS } from '@sales/domain/rules/calendar'
import * as React from 'react'

import { useEngine } from '../state/session'
import type { Workspace } from '../storage/workspace'

const COVERED_PAUSE_MS = 1000

/**
 * True under a screen that another covers. Its queries let that screen's go first, but still run,
 * so that whoever comes back never acts on old figures.
 */
export const IsCovered = React.createContext(false)

export interface Loaded<Data> {
  /** Undefined until the first result. While new arguments load, it is still the last result. */
  data: Data | undefined
  error: unknown
}

/**
 * Reads the local database, and again whenever a table that the query read changes. `query` must
 * be a module's own function, and its arguments plain data, as they are compared by value.
 */
export function useLiveQuery<Data, Args extends unknown[]>(
  query: (workspace: Workspace, ...args: Args) => Promise<Data>,
  ...args: Args
): Loaded<Data> {
  const { shelf, connected } = useEngine()
  const isCovered = React.useContext(IsCovered)
  const [loaded, setLoaded] = React.useState<Loaded<Data>>({ data: undefined, error: null })
  const [round, readAgain] = React.useReducer((count: number) => count + 1, 0)
  const readAt = React.useRef(Infinity)
  const endPause = React.useRef(() => {})
  const argumentsKey = JSON.stringify(args)

  const run = React.useEffectEvent((db: Workspace['db']) => {
    readAt.current = Date.now()
    return query({ ...connected, db }, ...args)
  })
  const show = React.useEffectEvent((data: Data) => {
    const update = () =>
      setLoaded((last) => (last.data === data && !last.error ? last : { data, error: null }))
    if (isCovered) React.startTransition(update)
    else update()
  })
  const pause = React.useEffectEvent(async () => {
    if (!isCovered) return
    await new Promise<void>((resolve) => {
      endPause.current = resolve
      setTimeout(resolve, COVERED_PAUSE_MS)
    })
  })

  React.useEffect(() => {
    return shelf.watch(
      (db) => run(db),
      (data) => show(data),
      (error) => setLoaded(({ data }) => ({ data, error })),
      () => pause(),
    )
  }, [shelf, query, argumentsKey, round])

  React.useEffect(() => {
    if (isCovered) return
    endPause.current()
    // A query may also have read the clock.
    if (Date.now() - readAt.current > MINUTE_MS) readAgain()
  }, [isCovered])
  return loaded
}
