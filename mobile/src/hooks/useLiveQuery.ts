import * as React from 'react'

import { useEngine } from '../state/session'
import type { Workspace } from '../storage/workspace'

const COVERED_PAUSE_MS = 300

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
  const [loaded, setLoaded] = React.useState<Loaded<Data>>({ data: undefined, error: null })
  const run = React.useEffectEvent((db: Workspace['db']) => query({ ...connected, db }, ...args))
  const argumentsKey = JSON.stringify(args)

  const isCovered = React.useContext(IsCovered)

  React.useEffect(() => {
    return shelf.watch(
      (db) => run(db),
      (data) => setLoaded({ data, error: null }),
      (error) => setLoaded(({ data }) => ({ data, error })),
      isCovered ? COVERED_PAUSE_MS : 0,
    )
  }, [shelf, query, argumentsKey, isCovered])
  return loaded
}
