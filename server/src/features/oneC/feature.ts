import type { Feature } from '../feature'

export const oneCFeature: Feature = {}
