import type { PhoneFeature } from '../sync/phoneFeature'

export const fieldworkFeature: PhoneFeature = {}
