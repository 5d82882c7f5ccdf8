import { defineBackgroundSync } from '../device/backgroundSync'
import { deviceSession } from './deviceSession'

// The system may start the app only to run a task, so tasks are defined as the bundle loads.
defineBackgroundSync(async () => (await deviceSession()).syncOnce())
