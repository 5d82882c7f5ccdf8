const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const config = getDefaultConfig(__dirname)

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm')

// NativeWind's rem is 14 on phones by default; 16 makes phone and browser agree.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 })
