import type { Feature } from '../feature'

export const customersFeature: Feature = {}
