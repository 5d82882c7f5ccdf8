/** An amount in hundredths of the organisation's currency. Always an integer. */
export type Money = number

export const MAX_MONEY: Money = 999_999_999_999_999
export const MAX_QUANTITY = 999_999_999.999

const DECIMAL_AMOUNT = /^-?\d{1,13}(?:\.\d{1,2})?$/

/** Reads the wire form, such as `95.00` or `95`. Anything else gives null. */
export function parseMoney(text: string): Money | null {
  if (!DECIMAL_AMOUNT.test(text)) return null
  const point = text.indexOf('.')
  const digits =
    point < 0 ? `${text}00` : text.slice(0, point) + text.slice(point + 1).padEnd(2, '0')
  // There is no minus zero.
  return Number(digits) || 0
}

export function moneyToWire(amount: Money): string {
  const digits = String(Math.abs(amount)).padStart(3, '0')
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`
}

const withPoint = (typed: string) =>
  typed.replace(/\s/g, '').replace(',', '.').replace(/^\./, '0.').replace(/\.$/, '')

/** Reads what a person typed: a comma or a point, and spaces between thousands. */
export function parseTypedMoney(typed: string): Money | null {
  return parseMoney(withPoint(typed))
}

/** Reads a typed quantity or percentage: never negative, with at most three decimals. */
export function parseTypedNumber(typed: string): number | null {
  const text = withPoint(typed)
  return /^\d{1,9}(\.\d{1,3})?$/.test(text) ? Number(text) : null
}

const thousandths = (qty: number) => Math.round(qty * 1000)

export const hasQuantityPrecision = (qty: number) => thousandths(qty) / 1000 === qty

/** Adds quantities without a float's drift; pass a negative one to subtract. */
export function sumQuantities(quantities: readonly number[]): number {
  return quantities.reduce((sum, qty) => sum + thousandths(qty), 0) / 1000
}

// The product of two amounts passes 2^53, so it is taken in BigInt. Halves round up.
function scale(amount: Money, numerator: number, denominator: bigint): Money {
  return Number((BigInt(amount) * BigInt(numerator) + denominator / 2n) / denominator)
}

export function lessDiscount(price: Money, discountPct: number): Money {
  return scale(price, 1_000_000 - Math.round(discountPct * 10_000), 1_000_000n)
}

export function lineAmount(line: { qty: number; price: Money }): Money {
  return scale(line.price, thousandths(line.qty), 1000n)
}

export const sumMoney = (amounts: readonly Money[]): Money =>
  amounts.reduce((sum, amount) => sum + amount, 0)

export function totalOf(lines: readonly { qty: number; price: Money }[]): Money {
  return sumMoney(lines.map(lineAmount))
}
