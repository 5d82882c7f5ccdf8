import { accessTables } from './access/tables'
import { adminTables } from './admin/tables'
import { chatTables } from './chat/tables'
import { customersTables } from './customers/tables'
import { documentTables } from './documents/tables'
import { exchangeTables } from './exchange/tables'
import { fieldworkTables } from './fieldwork/tables'
import { importsTables } from './imports/tables'
import { orderTables } from './orders/tables'
import { syncTables } from './sync/tables'
import { teamTables } from './team/tables'
import { oneCTables } from './oneC/tables'

export const featureTables = {
  ...accessTables,
  ...adminTables,
  ...chatTables,
  ...customersTables,
  ...documentTables,
  ...exchangeTables,
  ...fieldworkTables,
  ...importsTables,
  ...orderTables,
  ...syncTables,
  ...teamTables,
  ...oneCTables,
}
