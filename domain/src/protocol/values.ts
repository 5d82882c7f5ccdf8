import { z } from 'zod'
import {
  hasQuantityPrecision,
  MAX_QUANTITY,
  moneyToWire,
  parseMoney,
  type Money,
} from '../rules/money'

// PostgreSQL cannot store a NUL in text, so no database is given one.
export const textValue = (max: number) =>
  z
    .string()
    .max(max)
    .refine((text) => !text.includes('\0'), 'Text cannot hold a NUL character')

export const nameValue = (max = 300) =>
  textValue(max).refine((text) => text.trim() !== '', 'Cannot be empty')

// A database stores half of a surrogate pair as another character, and never finds it again.
const HALF_CHARACTER = /[\ud800-\udfff]/u

/** Back offices choose their own ids, which need not be UUIDs. */
export const idValue = textValue(100)
  .min(1)
  .refine((id) => !HALF_CHARACTER.test(id), 'An id cannot hold half of a character')
export const clientIdValue = z.guid()

export const dayValue = z.iso.date()

export const instantValue = z.iso
  .datetime({ offset: true })
  .regex(/^(19|[2-8]\d)/, 'The year is out of range')
  .overwrite((text) => (Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString()))

function moneyCodec(stored: z.ZodNumber) {
  return z.codec(z.union([z.string(), z.number()]), stored, {
    decode(input, context): Money {
      const amount = parseMoney(String(input))
      if (amount !== null) return amount
      const message = 'Expected an amount with at most 13 digits and 2 decimals, such as "95.00"'
      context.issues.push({ code: 'custom', input, message })
      return z.NEVER
    },
    encode: moneyToWire,
  })
}

export const signedMoneyValue = moneyCodec(z.number())
export const moneyValue = moneyCodec(z.number().min(0, 'Cannot be negative'))
export const positiveMoneyValue = moneyCodec(z.number().min(1, 'Must be above 0'))

export const quantityOrZeroValue = z
  .number()
  .min(0)
  .max(MAX_QUANTITY)
  .refine(hasQuantityPrecision, 'A quantity has at most 3 decimals')
export const quantityValue = quantityOrZeroValue.positive()

export const percentValue = z.number().min(0).max(100)

export const geoValue = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
})
export type Geo = z.output<typeof geoValue>
