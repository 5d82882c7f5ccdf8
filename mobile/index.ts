import './global.css'

import { registerRootComponent } from 'expo'

import App from './src/App'
import { keepShellOffline } from './src/services/device/offlineShell'

registerRootComponent(App)
keepShellOffline()
