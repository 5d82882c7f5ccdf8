import type { PhoneFeature } from '../sync/phoneFeature'

export const chatFeature: PhoneFeature = {}
