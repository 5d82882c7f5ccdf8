import type { Geo } from '../protocol/values'
import type { Instant } from './calendar'
import { distanceMetres } from './tracking'

export interface RouteCustomer {
  id: string
  name: string
  geo: Geo | null
  /** Whether the day is among its visit days. */
  isPlanned: boolean
}

interface RouteVisit {
  customerId: string
  startedAt: Instant
  endedAt: Instant | null
}

export type RouteStop<Customer, Visit> = Customer & {
  state: 'done' | 'current' | 'next' | 'remaining'
  visit: Visit | undefined
}

/** Always on to the nearest; those with no position come last. Ties keep the order given. */
function nearestFirst<Place extends Pick<RouteCustomer, 'geo'>>(
  places: readonly Place[],
  start: Geo | null,
): Place[] {
  const left = [...places]
  const ordered: Place[] = []
  for (let here = start; left.length > 0; here = ordered.at(-1)?.geo ?? here) {
    const from = here
    const distances = left.map(({ geo }) =>
      !geo ? Infinity : from ? distanceMetres(from, geo) : 0,
    )
    ordered.push(...left.splice(distances.indexOf(Math.min(...distances)), 1))
  }
  return ordered
}

/** One agent's day: visits made, on the route or off it, then the one under way, then the rest. */
export function planRoute<Customer extends RouteCustomer, Visit extends RouteVisit>(
  customers: readonly Customer[],
  visits: readonly Visit[],
): RouteStop<Customer, Visit>[] {
  const byId = new Map(customers.map((customer) => [customer.id, customer]))
  const inOrder = [...visits].sort(
    (a, b) => Number(!a.endedAt) - Number(!b.endedAt) || a.startedAt.localeCompare(b.startedAt),
  )
  const visited = new Map<string, RouteStop<Customer, Visit>>()
  for (const visit of inOrder) {
    const customer = byId.get(visit.customerId)
    if (!customer) continue
    visited.delete(customer.id)
    visited.set(customer.id, { ...customer, visit, state: visit.endedAt ? 'done' : 'current' })
  }
  const behind = [...visited.values()]
  const isVisiting = behind.some(({ state }) => state === 'current')
  const ahead = nearestFirst(
    customers
      .filter(({ id, isPlanned }) => isPlanned && !visited.has(id))
      .sort((a, b) => a.name.localeCompare(b.name)),
    behind.filter(({ geo }) => geo).at(-1)?.geo ?? null,
  ).map((customer, index): RouteStop<Customer, Visit> => {
    const state = index === 0 && !isVisiting ? 'next' : 'remaining'
    return { ...customer, visit: undefined, state }
  })
  return [...behind, ...ahead]
}
