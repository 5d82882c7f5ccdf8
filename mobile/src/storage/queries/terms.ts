import type { Row } from '@sales/domain/entities/registry'
import type { EditedList } from '@sales/domain/protocol/customerBody'

import { anyEntity } from '../schema'
import type { Workspace } from '../workspace'

/** What an editor opens with: no `row` for a new one, and null where the one asked for is gone. */
async function findEdited<List extends EditedList>({ db }: Workspace, list: List, id?: string) {
  if (!id) return { row: undefined }
  const name: EditedList = list
  const row = await anyEntity(db)
    .selectFrom(name)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst()
  return row ? { row: row as Row<List> } : null
}

export const findEditedCustomer = (workspace: Workspace, id?: string) =>
  findEdited(workspace, 'customers', id)
export const findEditedContract = (workspace: Workspace, id?: string) =>
  findEdited(workspace, 'contracts', id)
export const findEditedSpecialPrice = (workspace: Workspace, id?: string) =>
  findEdited(workspace, 'specialPrices', id)

export function listPriceTypes({ db }: Workspace) {
  return db.selectFrom('priceTypes').select(['id', 'name']).orderBy('name').execute()
}

export function listContractNumbers({ db }: Workspace, customerId: string) {
  return db
    .selectFrom('contracts')
    .select(['id', 'number'])
    .where('customerId', '=', customerId)
    .orderBy('number')
    .execute()
}

/** The fields that hold the id of another row, with that row's table. */
const NAMED_BY = {
  priceTypeId: 'priceTypes',
  productId: 'products',
  groupId: 'productGroups',
  agentIds: 'users',
  contractId: 'contracts',
} as const
export const isReference = (field: string): field is keyof typeof NAMED_BY => field in NAMED_BY

/** By `field:id`, since ids are unique only within a table. */
export async function findNames({ db }: Workspace, ids: readonly string[]) {
  const names: Record<string, string> = {}
  for (const [field, table] of Object.entries(NAMED_BY)) {
    const rows = await anyEntity(db).selectFrom(table).selectAll().where('id', 'in', ids).execute()
    for (const row of rows) names[`${field}:${row.id}`] = String(row.name ?? row.number)
  }
  return names
}
