// Browsers and Node have Intl.PluralRules; only the native twin loads a polyfill.
export {}
