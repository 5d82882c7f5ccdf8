import type { PhoneFeature } from '../sync/phoneFeature'

export const photosDeviceFeature: PhoneFeature = {}
