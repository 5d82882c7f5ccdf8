import type { Feature } from '../feature'

export const fieldworkFeature: Feature = {}
