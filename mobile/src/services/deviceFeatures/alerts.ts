import type { PhoneFeature } from '../sync/phoneFeature'

export const alertsDeviceFeature: PhoneFeature = {}
