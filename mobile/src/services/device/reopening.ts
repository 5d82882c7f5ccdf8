/** A phone's database is never held by an earlier run of the app. */
export function retryStartByReloading(): boolean {
  return false
}

export function noteGoodStart() {}
