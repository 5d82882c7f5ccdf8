import type * as Native from './backgroundSync'

// A closed tab runs nothing, and an open one syncs on its own timer.
export const defineBackgroundSync: typeof Native.defineBackgroundSync = () => {}
export const scheduleBackgroundSync: typeof Native.scheduleBackgroundSync = async () => {}
