import { byConcern } from '@sales/domain/rules/health'

import { usePolling } from '../../../hooks/usePolling'
import { useServerQuery } from '../../../hooks/useServerQuery'
import { fetchHealth } from '../../../services/api/admin'
import type { Connected } from '../../../services/sync/phoneFeature'

const REFRESH_MS = 30_000

async function loadHealth(connected: Connected) {
  const { backOffice, devices } = await fetchHealth(connected)
  return { backOffice, devices: byConcern(devices, connected.now()) }
}

/** Health is not synced, so it is asked for again while its screen is in view. */
export function useHealth() {
  const query = useServerQuery(loadHealth)
  usePolling(query.reload, REFRESH_MS)
  return query
}
