const OUT_OF_SIGHT_MS = 2000

/** A camera reports a code many times a second. It is a new scan only after being out of sight. */
export function trackSightings() {
  const lastSeen = new Map<string, number>()
  return (text: string, at: number): boolean => {
    const before = lastSeen.get(text)
    lastSeen.set(text, at)
    return before === undefined || at - before > OUT_OF_SIGHT_MS
  }
}
