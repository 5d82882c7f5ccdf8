import * as React from 'react'

import type { Access } from '../services/device/access'
import { onForeground } from '../services/device/connectivity'

/**
 * A permission's state, read again on coming back from the system's settings. With `ask`, the user
 * is prompted once. Both must be a module's own functions.
 */
export function useDeviceAccess(read: () => Promise<Access>, ask?: () => Promise<Access>) {
  const [access, setAccess] = React.useState<Access | null>(null)

  React.useEffect(() => {
    void read()
      .then((known) => (ask && known === 'undetermined' ? ask() : known))
      .then(setAccess)
    // A prompt also ends in a return to the foreground, which must not undo its "no".
    return onForeground(
      () => void read().then((known) => known !== 'undetermined' && setAccess(known)),
    )
  }, [read, ask])

  return { access, recheck: () => read().then(setAccess) }
}
