import type { Fix } from '@sales/domain/rules/tracking'

export const SAMPLE_INTERVAL_MS = 10_000
export const FIX_TIMEOUT_MS = 10_000

export type Coordinates = { latitude: number; longitude: number; accuracy: number | null }
export type FixHandler = (fixes: Fix[]) => Promise<unknown>

export function toFix({ latitude, longitude, accuracy }: Coordinates, timestamp = Date.now()): Fix {
  // An unknown accuracy counts as the worst, so the tracking rule skips the fix.
  const accuracyM = accuracy ?? Number.MAX_SAFE_INTEGER
  return { ts: new Date(timestamp).toISOString(), lat: latitude, lon: longitude, accuracyM }
}
