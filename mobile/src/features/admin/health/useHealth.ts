import { byConcern } from '@sales/domain/rules/health'
import { useFocusEffect } from '@react-navigation/native'
import * as React from 'react'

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
  const { reload } = query
  useFocusEffect(
    React.useCallback(() => {
      const timer = setInterval(reload, REFRESH_MS)
      return () => clearInterval(timer)
    }, [reload]),
  )
  return query
}
