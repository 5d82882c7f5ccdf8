import type { Feature } from '../feature'

export const workdayFeature: Feature = {}
