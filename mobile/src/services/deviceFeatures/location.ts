import { createStore } from 'zustand/vanilla'

import { i18n } from '../../i18n/i18n'
import { openShift } from '../../storage/queries/shift'
import type { Workspace } from '../../storage/workspace'
import type { LocationAccess } from '../device/access'
import { onForeground } from '../device/connectivity'
import { getLocationAccess, startLocationSampling, stopLocationSampling } from '../device/location'
import { oneAtATime } from '../device/pacing'
import type { PhoneFeature } from '../sync/phoneFeature'

export type SamplingProblem = Exclude<LocationAccess, 'granted'> | 'refused'

/** Why an open shift's route is not being recorded. */
export const sampling = createStore<{ problem: SamplingProblem | null }>(() => ({ problem: null }))

/** A changed setting restarts the features, and Android cannot resume sampling off screen. */
const RESTART_GRACE_MS = 2000
let parting: ReturnType<typeof setTimeout> | undefined
let followedId: string | undefined

async function arrangeSampling(workspace: Workspace | null): Promise<SamplingProblem | null> {
  followedId = workspace ? (await openShift(workspace))?.id : undefined
  if (!followedId) {
    await stopLocationSampling()
    return null
  }
  const access = await getLocationAccess()
  if (access !== 'granted') return access
  await startLocationSampling({
    title: i18n.t('tracking:notice.title'),
    body: i18n.t('tracking:notice.body'),
  })
  return null
}

/** Samples exactly while the workspace has an open shift. Null is nobody's workspace. */
export const followShift = oneAtATime(async (workspace: Workspace | null) => {
  sampling.setState({ problem: await arrangeSampling(workspace).catch(() => 'refused' as const) })
})

export const locationDeviceFeature: PhoneFeature = {
  afterPull: async (connected) => {
    // A pull can bring a shift that was opened on an earlier phone, or its end.
    const shift = await openShift(connected)
    if (!parting && shift?.id !== followedId) await followShift(connected)
  },

  start(connected) {
    clearTimeout(parting)
    parting = undefined
    void followShift(connected)
    const stopListening = onForeground(() => void followShift(connected))
    return () => {
      stopListening()
      parting = setTimeout(() => void followShift(null), RESTART_GRACE_MS)
    }
  },
}
