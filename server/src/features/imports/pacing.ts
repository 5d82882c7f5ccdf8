import { setImmediate as nextTurn } from 'node:timers/promises'

const BATCH = 2000

/** Hands out a long list in parts, and lets the server answer phones between them. */
export async function* inTurns<Item>(items: readonly Item[], size = BATCH) {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size)
    await nextTurn()
  }
}
