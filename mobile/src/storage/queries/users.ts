import { ABILITIES, type Role } from '@sales/domain/rules/access'

import type { Workspace } from '../workspace'
import { matchesSearch } from './matching'

export type UserGroup = 'all' | Role | 'inactive'

export function listUsers({ db }: Workspace, search: string, group: UserGroup) {
  let query = db
    .selectFrom('users')
    .leftJoin('users as manager', 'manager.id', 'users.managerId')
    .select(['users.id', 'users.name', 'users.login', 'users.role', 'users.active'])
    .select('manager.name as managerName')
    .where(matchesSearch(search, 'users.search'))
  if (group !== 'all') query = query.where('users.active', '=', group !== 'inactive')
  if (group !== 'all' && group !== 'inactive') query = query.where('users.role', '=', group)
  return query.orderBy('users.active', 'desc').orderBy('users.search').execute()
}

export function listPossibleManagers({ db }: Workspace) {
  return db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('role', 'in', [...ABILITIES.manageTeam])
    .where('active', '=', true)
    .orderBy('search')
    .execute()
}

export async function findManagerName({ db }: Workspace, userId: string): Promise<string | null> {
  const manager = await db
    .selectFrom('users')
    .innerJoin('users as manager', 'manager.id', 'users.managerId')
    .select('manager.name')
    .where('users.id', '=', userId)
    .executeTakeFirst()
  return manager?.name ?? null
}

/** What a new organisation still lacks before its people can work. */
export async function findSetupProgress({ db, me }: Workspace) {
  const has = async (table: 'users' | 'products' | 'customers') =>
    (await db.selectFrom(table).select('id').where('id', '!=', me.id).limit(1).execute()).length > 0
  return {
    products: await has('products'),
    customers: await has('customers'),
    users: await has('users'),
  }
}
