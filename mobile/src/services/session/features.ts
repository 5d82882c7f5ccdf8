import { chatFeature } from '../features/chat'
import { customersFeature } from '../features/customers'
import { fieldworkFeature } from '../features/fieldwork'
import { ordersFeature } from '../features/orders'
import { trackingFeature } from '../features/tracking'
import { workdayFeature } from '../features/workday'
import { documentUploads } from '../sync/documentUploads'
import type { PhoneFeature } from '../sync/phoneFeature'

/** None of these imports React Native, so that tests and benchmarks run them under Node. */
export const PHONE_FEATURES: readonly PhoneFeature[] = [
  documentUploads,
  ordersFeature,
  customersFeature,
  workdayFeature,
  trackingFeature,
  chatFeature,
  fieldworkFeature,
]
