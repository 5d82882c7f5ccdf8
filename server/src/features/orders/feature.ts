import type { Feature } from '../feature'
import { orderKind } from './orderKind'
import { forgetOldTerms, keepReplacedTerms } from './replacedTerms'

export const ordersFeature: Feature = {
  documents: { order: orderKind },
  reactions: keepReplacedTerms,
  jobs: [forgetOldTerms],
}
