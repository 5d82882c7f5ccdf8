import { z } from 'zod'
import * as values from '../protocol/values'

export type ColumnKind = 'text' | 'integer' | 'real' | 'money' | 'boolean' | 'json'

/** One column: how it is stored, what input it takes, and what it holds when none is given. */
export interface Field<Value = unknown, Required extends boolean = boolean> {
  kind: ColumnKind
  schema: z.ZodType<Value>
  required: Required
  fallback?: Value
}
export type Fields = Record<string, Field>

export function field<Value>(kind: ColumnKind, schema: z.ZodType<Value>): Field<Value, true> {
  return { kind, schema, required: true }
}

export function optional<Value>({ kind, schema }: Field<Value>): Field<Value | null, false> {
  return { kind, schema: schema.nullable(), required: false, fallback: null }
}

export function orElse<Value>(base: Field<Value>, fallback: NoInfer<Value>): Field<Value, false> {
  return { ...base, required: false, fallback }
}

export const id = field('text', values.idValue)
export const name = field('text', values.nameValue())
export const text = (max = 300) => field('text', values.textValue(max))
export const day = field('text', values.dayValue)
export const instant = field('text', values.instantValue)
export const integer = field('integer', z.int())
export const real = field('real', z.number())
export const money = field('money', values.moneyValue)
export const signedMoney = field('money', values.signedMoneyValue)
export const percent = field('real', values.percentValue)
export const flag = orElse(field('boolean', z.boolean()), false)
export const json = <Value>(schema: z.ZodType<Value>) => field('json', schema)
export const geo = json(values.geoValue)
export const list = <Item>(item: z.ZodType<Item>, max = 1000) =>
  orElse(json(z.array(item).max(max)), [])
export const oneOf = <const Option extends string>(options: readonly Option[]) =>
  field('text', z.enum(options) as z.ZodType<Option>)

type ValueOf<F> = F extends Field<infer Value> ? Value : never
type RequiredKeys<F extends Fields> = {
  [Key in keyof F]: F[Key]['required'] extends true ? Key : never
}[keyof F]

export type RowOf<F extends Fields> = { [Key in keyof F]: ValueOf<F[Key]> }
/** A row in which the fields that have a fallback may be left out. */
export type NewRowOf<F extends Fields> = Pick<RowOf<F>, RequiredKeys<F>> & Partial<RowOf<F>>

/** Takes each field from the first source that has it, then from its fallback. */
export function completeRow<F extends Fields>(
  fields: F,
  ...sources: readonly (object | undefined)[]
): RowOf<F> {
  const row: Record<string, unknown> = {}
  for (const key in fields) {
    let value: unknown
    for (const source of sources) {
      value = (source as Record<string, unknown> | undefined)?.[key]
      if (value !== undefined) break
    }
    row[key] = value ?? fields[key]?.fallback
  }
  return row as RowOf<F>
}
