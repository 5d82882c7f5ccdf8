import * as React from 'react'

import { useWorkspace } from '../state/session'
import type { Workspace } from '../storage/workspace'
import { showFailure } from './useAction'

/** A draft that is stored at each change, so that one left untouched leaves nothing behind. */
export function useSavedDraft<Draft>(
  start: () => Draft,
  save: (workspace: Workspace, draft: Draft) => Promise<void>,
) {
  const workspace = useWorkspace()
  const [draft, setDraft] = React.useState(start)
  const latest = React.useRef(draft)
  const turn = React.useRef(Promise.resolve())

  function change(changes: (draft: Draft) => Partial<Draft>) {
    latest.current = { ...latest.current, ...changes(latest.current) }
    setDraft(latest.current)
    save(workspace, latest.current).catch(showFailure)
  }

  /** For changes that read the database first. They are applied in the order given. */
  function changeLater(changes: (draft: Draft) => Promise<Partial<Draft>>) {
    turn.current = turn.current
      .then(() => changes(latest.current))
      .then((changed) => change(() => changed), showFailure)
  }

  const settled = () => turn.current.then(() => latest.current)
  return { draft, change, changeLater, settled }
}
