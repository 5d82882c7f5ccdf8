import type { NewRowOf, RowOf } from '../tables/fields'
import { catalogueEntities } from './catalogue'
import { chatEntities } from './chat'
import { customerEntities } from './customers'
import type { Entity } from './entity'
import { fieldworkEntities } from './fieldwork'
import { orderEntities } from './orders'
import { peopleEntities } from './people'
import { teamEntities } from './team'
import { workdayEntities } from './workday'

/** In the order in which a first sync brings them. */
export const ENTITIES = {
  ...peopleEntities,
  ...customerEntities,
  ...orderEntities,
  ...workdayEntities,
  ...teamEntities,
  ...catalogueEntities,
  ...fieldworkEntities,
  ...chatEntities,
}

export type EntityName = keyof typeof ENTITIES
export type FieldsOf<Name extends EntityName> = (typeof ENTITIES)[Name]['fields']
export type Row<Name extends EntityName> = RowOf<FieldsOf<Name>>
export type NewRow<Name extends EntityName> = NewRowOf<FieldsOf<Name>> & { id: string }
export type RowPatch<Name extends EntityName> = Partial<Row<Name>> & { id: string }

/** A row of whichever entity, for code that treats them all alike. */
export type AnyRow = Record<string, unknown> & { id: string }

export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[]

export const entityOf = (name: EntityName): Entity => ENTITIES[name]

/** The columns by which rows are looked up on both sides. */
export function indexesOf(name: EntityName): (readonly string[])[] {
  const { customer, indexes = [] } = entityOf(name)
  return customer && customer !== 'id' ? [[customer], ...indexes] : [...indexes]
}
