// Generates the Android and iOS projects in a scratch folder, and checks what they ask of a phone.
import assert from 'node:assert/strict'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { EXPO_ENV, ROOT, runNode } from './lib/commands.js'

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
]
const IOS_PERMISSIONS = [
  'BluetoothAlways',
  'Camera',
  'LocationAlways',
  'LocationAlwaysAndWhenInUse',
  'LocationWhenInUse',
  'PhotoLibrary',
]

const scratch = mkdtempSync(join(tmpdir(), 'sales-agent-native-'))
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }))
const project = join(scratch, 'mobile')
const read = (path: string) => readFileSync(join(project, path), 'utf8')

function generate() {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(join(ROOT, 'mobile', name), join(project, name), { recursive: true })
  }
  for (const modules of ['node_modules', 'mobile/node_modules']) {
    symlinkSync(join(ROOT, modules), join(scratch, modules))
  }
  const expo = createRequire(join(ROOT, 'mobile/package.json')).resolve('expo/bin/cli')
  const env = { ...process.env, ...EXPO_ENV, CI: 'true' }
  runNode([expo, 'prebuild', '--no-install'], { cwd: project, env })
}

function checkAndroid() {
  const manifest = read('android/app/src/main/AndroidManifest.xml')
  const asked = [...manifest.matchAll(/<uses-permission[^>]*?:name="[^"]*\.(\w+)"[^>]*>/g)]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, name]) => name)
  assert.deepEqual([...new Set(asked)].sort(), ANDROID_PERMISSIONS)
  assert.match(manifest, /android:allowBackup="false"/)
  assert.match(manifest, /android:usesCleartextTraffic="false"/)
  assert.match(manifest, /TransportBackendDiscovery" tools:node="remove"/)
}

function checkIos() {
  const plist = read('ios/SalesAgent/Info.plist')
  const reasons = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g)]
    // The development client's own, which its build phase strips from a release.
    .filter(([, name]) => name !== 'LocalNetwork')
  assert.deepEqual(reasons.map(([, name]) => name).sort(), IOS_PERMISSIONS)
  for (const [, name, reason = ''] of reasons) {
    assert.doesNotMatch(reason, /^$|PRODUCT_NAME/, `${name} has no reason of ours`)
  }
  assert.match(plist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/)
  assert.match(
    plist,
    /<key>UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>location</,
  )
  assert.match(plist, /<key>UIUserInterfaceStyle<\/key>\s*<string>Light</)
  assert.doesNotMatch(read('ios/SalesAgent/SalesAgent.entitlements'), /<key>/)
  assert.match(read('ios/SalesAgent/AppDelegate.swift'), /isExcludedFromBackup = true/)
}

generate()
checkAndroid()
checkIos()
console.log('The native projects ask for nothing unexpected.')
