// Keeps a statement's parameters under both databases' limits, however wide the table.
const SLICE = 500

/** Runs a query for a long list a slice at a time, and joins the results. */
export async function inSlices<Item, Result>(
  items: Iterable<Item>,
  query: (slice: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const all = [...items]
  const results: Result[][] = []
  for (let start = 0; start < all.length; start += SLICE) {
    results.push(await query(all.slice(start, start + SLICE)))
  }
  return results.flat()
}
