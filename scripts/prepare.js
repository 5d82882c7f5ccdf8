// npm runs this hook when it packs the package or installs it from git, which need a build, and
// also after installing a checkout's own dependencies, which does not.
import { relative } from 'node:path'
import { LOG_TO_STDERR, ROOT, runNpm } from './lib/commands.js'

const { npm_command: command = '', npm_config_local_prefix: project = ROOT } = process.env

const isPacking = ['pack', 'publish', 'link'].includes(command)
const isForAnotherProject =
  relative(ROOT, project) !== '' || process.env.npm_config_global === 'true'

if (isPacking || isForAnotherProject) runNpm(['run', 'build'], { stdio: LOG_TO_STDERR })
