// Runs before anything is installed, so it and its imports use only Node's own modules.
import { ROOT } from './lib/commands.js'
import { ensureInstalled } from './lib/dependencies.js'

ensureInstalled(ROOT)
