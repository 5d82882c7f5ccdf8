import { defineConfig } from 'vitest/config'

const WORKSPACES = ['domain', 'server', 'mobile']

// Tests hash passwords and start real servers, which takes a while on a small CI machine.
const TIMEOUT_MS = 120_000

export default defineConfig({
  test: {
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    // The workspaces export TypeScript sources, which Node cannot load by itself.
    server: { deps: { inline: [/@sales\//] } },
    // Component tests (.spec.tsx) need React Native's runtime, so Jest runs those.
    projects: WORKSPACES.map((name) => ({
      extends: true,
      test: { name, include: [`${name}/test/**/*.spec.ts`] },
    })),
  },
})
