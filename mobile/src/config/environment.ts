import { Platform } from 'react-native'
import { z } from 'zod'

const { serverUrl } = z
  .object({ serverUrl: z.url().optional() })
  .parse({ serverUrl: process.env.EXPO_PUBLIC_SERVER_URL || undefined })

/** A browser talks to the server that served it; a company's own build may name its server too. */
export const presetServerUrl =
  serverUrl ?? (Platform.OS === 'web' ? window.location.origin : undefined)
