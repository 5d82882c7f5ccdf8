import { useEngine } from '../state/session'
import { useAction } from './useAction'

/** Pull-to-refresh, to spread into a `Page` or a `RecordList`. */
export function useRefresh() {
  const engine = useEngine()
  const { run, busy } = useAction(() => engine.syncNow())
  return { refreshing: busy, onRefresh: run }
}
