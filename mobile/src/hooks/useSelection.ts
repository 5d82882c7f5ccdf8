import * as React from 'react'

/** Ticks in a list. Only ids that are still on offer count, so a row that syncs away drops out. */
export function useSelection(offered: readonly string[], initial: readonly string[] = []) {
  const [ticked, setTicked] = React.useState<ReadonlySet<string>>(new Set(initial))

  function set(ids: readonly string[], isOn: boolean) {
    const next = new Set(ticked)
    for (const id of ids) next[isOn ? 'add' : 'delete'](id)
    setTicked(next)
  }
  return {
    ticked,
    ids: offered.filter((id) => ticked.has(id)),
    hasAll: (ids: readonly string[]) => ids.length > 0 && ids.every((id) => ticked.has(id)),
    set,
    clear: () => setTicked(new Set()),
  }
}
