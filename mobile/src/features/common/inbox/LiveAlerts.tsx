/** Mounted once navigation is ready. */
export function LiveAlerts() {
  return null
}
