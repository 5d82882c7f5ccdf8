import type { ExpoConfig } from 'expo/config'
import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins'

const applicationId = process.env.APP_ID ?? 'app.salesagent'
const androidMapsKey = process.env.ANDROID_MAPS_KEY
const brandRed = '#F0412D'

const cameraReason = 'The camera scans barcodes and takes photos for returns and outlet reports.'
const locationReason = 'Your route is recorded for your employer only while your shift is open.'

const config: ExpoConfig = {
  name: 'Sales Agent',
  slug: 'sales-agent',
  scheme: 'salesagent',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: applicationId },
  android: {
    package: applicationId,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: brandRed },
    // Company data must not reach a personal cloud backup.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: brandRed },
  experiments: { reactCompiler: true },
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: brandRed },
    ],
    'expo-font',
    'expo-sqlite',
    'expo-background-task',
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: brandRed }],
    [
      'expo-camera',
      { cameraPermission: cameraReason, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Photos that you pick are attached to reports and messages.',
        cameraPermission: cameraReason,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationReason,
        locationAlwaysAndWhenInUsePermission: locationReason,
        locationAlwaysPermission: locationReason,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-ble-plx',
      { bluetoothAlwaysPermission: 'Bluetooth connects the receipt printer.' },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    '@react-native-community/datetimepicker',
  ],
}

// The barcode reader inside expo-camera reports usage to Google, and finds where to send it
// through this service. The app's data goes only to the employer's server.
const withoutUsageReports: ConfigPlugin = (app) =>
  withAndroidManifest(app, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults)
    const name = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery'
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== name)
    const removal = { 'android:name': name, 'tools:node': 'remove' } as const
    application.service = [...others, { $: removal }]
    return android
  })

const withoutCleartext: ConfigPlugin = (app) =>
  withAndroidManifest(app, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults)
    application.$['android:usesCleartextTraffic'] = 'false'
    return android
  })

// iOS has no setting like allowBackup: the folder of the database and photos must be marked.
const EXCLUDE_DOCUMENTS = `
    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`

const withoutICloudBackup: ConfigPlugin = (app) =>
  withAppDelegate(app, (ios) => {
    ios.modResults.contents = ios.modResults.contents
      .replace(EXCLUDE_DOCUMENTS, '')
      .replace(/didFinishLaunchingWithOptions launchOptions[^{]+\{/, `$&${EXCLUDE_DOCUMENTS}`)
    return ios
  })

// expo-notifications asks for push, though all our notifications are made on the phone.
const withoutPush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (ios) => {
    delete ios.modResults['aps-environment']
    return ios
  })

export default withoutUsageReports(withoutCleartext(withoutICloudBackup(withoutPush(config))))
