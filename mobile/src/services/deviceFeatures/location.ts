import type { PhoneFeature } from '../sync/phoneFeature'

export const locationDeviceFeature: PhoneFeature = {}
