const TRACK_INTERVAL_MS = 60_000
const TRACK_DISTANCE_M = 100
/** A vaguer fix could pass the distance rule while the phone lies still. */
const WORST_ACCURACY_M = 100
/** The server deletes older points. */
export const TRACK_RETENTION_DAYS = 90

const EARTH_RADIUS_M = 6_371_008.8

export type Position = { lat: number; lon: number }
export type Fix = Position & { ts: string; accuracyM: number }
export type ShiftSpan = { startedAt: string; endedAt?: string | null | undefined }

const toRadians = (degrees: number) => (degrees * Math.PI) / 180

/** Great-circle distance. */
export function distanceMetres(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)))
}

export function trackLengthMetres(points: readonly Position[]): number {
  return points.reduce((sum, point, at) => sum + distanceMetres(points[at - 1] ?? point, point), 0)
}

/** Both ends count, and a shift with no end is still open. */
export function isWithinShift(ts: string, shift: ShiftSpan): boolean {
  const time = Date.parse(ts)
  return (
    time >= Date.parse(shift.startedAt) && (!shift.endedAt || time <= Date.parse(shift.endedAt))
  )
}

export function isUsableFix({ lat, lon, accuracyM }: Fix): boolean {
  // A receiver with no position reports 0, 0, and iOS gives it a negative accuracy.
  const isPlace = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0)
  return isPlace && accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M
}

function isDue(fix: Fix, last: Fix): boolean {
  const elapsed = Date.parse(fix.ts) - Date.parse(last.ts)
  if (elapsed <= 0) return false
  return elapsed >= TRACK_INTERVAL_MS || distanceMetres(last, fix) >= TRACK_DISTANCE_M
}

/**
 * The fixes worth storing, oldest first. Phones can ask for a time and a distance together but not
 * for either, so the app samples often and thins the samples here.
 */
export function selectTrackPoints(
  fixes: readonly Fix[],
  shift: ShiftSpan,
  lastKept?: Fix | null,
): Fix[] {
  const candidates = fixes
    .filter((fix) => isUsableFix(fix) && isWithinShift(fix.ts, shift))
    .sort((a, b) => Date.parse(a.ts) - Date.parse(b.ts))
  const kept: Fix[] = []
  for (const fix of candidates) {
    const last = kept.at(-1) ?? lastKept
    if (!last || isDue(fix, last)) kept.push(fix)
  }
  return kept
}

/** Nothing is known of the way between two shifts, so each is a line of its own. */
export function splitByShift<Point extends { shiftId: string }>(points: readonly Point[]) {
  const legs: Point[][] = []
  for (const point of points) {
    const leg = legs.at(-1)
    if (leg?.[0]?.shiftId === point.shiftId) leg.push(point)
    else legs.push([point])
  }
  return legs
}

/** At most `limit` points, evenly spread, with the first and the last among them. */
export function thinTrack<Point>(points: readonly Point[], limit: number): Point[] {
  const step = Math.ceil((points.length - 1) / (limit - 1))
  return points.filter((_, index) => index % step === 0 || index === points.length - 1)
}
