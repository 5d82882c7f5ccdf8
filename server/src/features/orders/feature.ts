import type { Feature } from '../feature'
import { orderKind } from './orderKind'

export const ordersFeature: Feature = { documents: { order: orderKind } }
