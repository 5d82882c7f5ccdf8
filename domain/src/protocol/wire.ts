import { z } from 'zod'
import { entityOf, type EntityName } from '../entities/registry'
import { moneyToWire } from '../rules/money'

/** A row as the plain API shows it, with money as decimal text. */
export function rowToWire(name: EntityName, row: object): Record<string, unknown> {
  const { fields, aliases = {} } = entityOf(name)
  const wire: Record<string, unknown> = { ...row }
  for (const [column, { kind, schema }] of Object.entries(fields)) {
    const value = wire[column]
    if (kind === 'money' && typeof value === 'number') wire[column] = moneyToWire(value)
    if (kind === 'json' && value) wire[column] = z.encode(schema, value)
  }
  for (const [alias, column] of Object.entries(aliases)) wire[alias] = wire[column]
  return wire
}
