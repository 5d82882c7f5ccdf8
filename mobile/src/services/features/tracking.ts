import type { PhoneFeature } from '../sync/phoneFeature'

export const trackingFeature: PhoneFeature = {}
