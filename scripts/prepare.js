// npm runs this hook when it packs the package or installs it from git, which need a build, and
// also after installing a checkout's own dependencies, which does not.
import { relative } from 'node:path'
import { fail, LOG_TO_STDERR, ROOT, runNpm } from './lib/commands.js'

const { env } = process
const isGlobal = env.npm_config_global === 'true'
const isFromGit = Boolean(env._PACOTE_NO_PREPARE_)
const isPacking = ['pack', 'publish', 'link'].includes(env.npm_command ?? '')
const isForAnotherProject = isGlobal || relative(ROOT, env.npm_config_local_prefix ?? ROOT) !== ''

// npm would report success, having linked the command to a temporary clone that it then deletes.
if (isGlobal && isFromGit && env.npm_config_install_links !== 'true') {
  fail('To install globally from git, add --install-links.')
}

if (isPacking || isForAnotherProject) runNpm(['run', 'build'], { stdio: LOG_TO_STDERR })
