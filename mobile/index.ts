import './global.css'
import './src/services/session/backgroundTasks'
import './src/services/session/locationTask'

import { registerRootComponent } from 'expo'

import App from './src/App'
import { keepShellOffline } from './src/services/device/offlineShell'

registerRootComponent(App)
keepShellOffline()
