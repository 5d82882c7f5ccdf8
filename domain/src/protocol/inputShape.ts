import type { z } from 'zod'
import type { Fields, RowOf } from '../tables/fields'

type InputShape<F extends Fields> = {
  [Key in keyof F]: F[Key]['required'] extends true
    ? z.ZodType<RowOf<F>[Key]>
    : z.ZodOptional<z.ZodNullable<z.ZodType<RowOf<F>[Key]>>>
}

/** Fields as a request's shape, in which those with a fallback may be absent or null. */
export function inputShape<F extends Fields>(fields: F): InputShape<F> {
  return Object.fromEntries(
    Object.entries(fields).map(([key, { schema, required }]) => [
      key,
      required ? schema : schema.nullish(),
    ]),
  ) as InputShape<F>
}
