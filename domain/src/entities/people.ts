import { ROLES } from '../rules/access'
import * as f from '../tables/fields'
import { defineEntity } from './entity'

export const peopleEntities = {
  /** An organisation's members: a user belongs to it exactly while this row exists. */
  users: defineEntity({
    visibility: 'people',
    people: ['id'],
    searched: ['name', 'login'],
    fields: {
      id: f.id,
      login: f.name,
      name: f.name,
      role: f.oneOf(ROLES),
      supervisorId: f.optional(f.id),
      /** The supervisor, or the admin who stands in for one. */
      managerId: f.optional(f.id),
      active: f.flag,
      joinedAt: f.instant,
    },
  }),
}
