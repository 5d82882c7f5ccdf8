import { accessFeature } from './access/feature'
import { adminFeature } from './admin/feature'
import { chatFeature } from './chat/feature'
import { creditFeature } from './credit/feature'
import { customersFeature } from './customers/feature'
import { documentsFeature } from './documents/feature'
import { exchangeFeature } from './exchange/feature'
import { fieldworkFeature } from './fieldwork/feature'
import { importsFeature } from './imports/feature'
import { notificationsFeature } from './notifications/feature'
import { ordersFeature } from './orders/feature'
import { syncFeature } from './sync/feature'
import { teamFeature } from './team/feature'
import { oneCFeature } from './oneC/feature'
import { workdayFeature } from './workday/feature'
import type { Feature } from './feature'

export const FEATURES: readonly Feature[] = [
  accessFeature,
  adminFeature,
  chatFeature,
  creditFeature,
  notificationsFeature,
  customersFeature,
  documentsFeature,
  exchangeFeature,
  fieldworkFeature,
  importsFeature,
  ordersFeature,
  syncFeature,
  teamFeature,
  oneCFeature,
  workdayFeature,
]
