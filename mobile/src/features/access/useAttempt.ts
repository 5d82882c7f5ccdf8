import { Refusal } from '@sales/domain/protocol/refusal'
import * as React from 'react'

import { useAction } from '../../hooks/useAction'

export interface Failure {
  error: unknown
  /** The refusal's code; null where the server gave none. */
  code: string | null
  details: Record<string, unknown>
}

export function failureOf(error: unknown): Failure {
  const refusal = error instanceof Refusal ? error : null
  return { error, code: refusal?.code ?? null, details: refusal?.details ?? {} }
}

/** Like `useAction`, but a failure stays on the screen, since it tells the user what to do. */
export function useAttempt<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const [failure, setFailure] = React.useState<Failure | null>(null)
  const { run, busy } = useAction(async (...args: Args) => {
    setFailure(null)
    await action(...args).catch((error: unknown) => setFailure(failureOf(error)))
  })
  return { run, busy, failure, clear: () => setFailure(null) }
}
