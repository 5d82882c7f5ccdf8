import type { PhoneFeature } from '../sync/phoneFeature'

export const customersFeature: PhoneFeature = {}
