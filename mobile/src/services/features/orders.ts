import type { PhoneFeature } from '../sync/phoneFeature'

export const ordersFeature: PhoneFeature = {}
