import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

const TASK = 'background-sync'
const INTERVAL_MINUTES = 15

/** Call at module load: the system starts the app for this task without mounting any screen. */
export function defineBackgroundSync(run: () => Promise<unknown>): void {
  defineTask(TASK, async () => {
    try {
      await run()
      return BackgroundTaskResult.Success
    } catch {
      return BackgroundTaskResult.Failed
    }
  })
}

/** The interval is a minimum: the system picks the moment. Asking again changes nothing. */
export function scheduleBackgroundSync(): Promise<void> {
  return registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
}
