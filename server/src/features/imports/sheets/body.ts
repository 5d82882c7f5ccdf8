import { setImmediate as nextTurn } from 'node:timers/promises'
import { Fault } from '../notes'
import { inTurns } from '../pacing'
import type { GridRow } from '../reading/grid'

const CELLS_A_TURN = 10_000

/** A sheet's rows, which may still be arriving from its reader. */
export class Body {
  /** Those that have arrived and have not been taken. */
  readonly rows: GridRow[] = []
  private taken = 0

  constructor(private readonly batches: AsyncIterator<readonly GridRow[]>) {}

  /** Waits until `count` rows are at hand, or all that there are. */
  async reach(count: number) {
    while (this.rows.length < count) {
      const { done, value } = await this.batches.next()
      if (done) return
      this.rows.push(...value)
      await nextTurn()
    }
  }

  /** Hands out every row once, in parts, and lets the server answer phones between them. */
  async *take(limit: number, width: number) {
    for (await this.reach(1); this.rows.length > 0; await this.reach(1)) {
      const rows = this.rows.splice(0)
      if ((this.taken += rows.length) > limit) throw new Fault('too_many_rows', { limit })
      yield* inTurns(rows, Math.ceil(CELLS_A_TURN / width))
    }
  }
}
