// Jest runs the components (`.spec.tsx`); Vitest runs the plain TypeScript (`.spec.ts`).
module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.spec.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/nativeMocks.ts'],
  // These packages ship as ES modules or as source.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|@formatjs|nativewind))',
  ],
  // The first test of a file waits for React Native to be compiled.
  testTimeout: 60_000,
}
