import * as React from 'react'

import { toast } from '../components/ui/toast'
import { describeError } from '../i18n/describeError'

export const showFailure = (error: unknown) => toast(describeError(error), { tone: 'error' })

/** Runs a command from a button: a second tap meanwhile does nothing, and a failure is shown. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const [busy, setBusy] = React.useState(false)
  const running = React.useRef(false)

  async function run(...args: Args): Promise<void> {
    if (running.current) return
    running.current = true
    setBusy(true)
    await action(...args).catch(showFailure)
    running.current = false
    setBusy(false)
  }
  return { run, busy }
}
