import { dayIn, MINUTE_MS, type Day } from '@sales/domain/rules/calendar'
import * as React from 'react'

import { useWorkspace } from '../state/session'

/** The time, to the half minute. A home stays open for days, so it must not keep its first. */
export function useNow(): Date {
  const workspace = useWorkspace()
  const [now, setNow] = React.useState(workspace.now)
  React.useEffect(() => {
    const timer = setInterval(() => setNow(workspace.now()), MINUTE_MS / 2)
    return () => clearInterval(timer)
  }, [workspace])
  return now
}

export function useToday(): Day {
  return dayIn(useWorkspace().organisation.timeZone, useNow())
}
