import type { PhoneFeature } from '../sync/phoneFeature'

export const workdayFeature: PhoneFeature = {}
