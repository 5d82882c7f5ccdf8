import type { Terms } from '@sales/domain/entities/customers'
import { EDITED_LISTS, termsBody } from '@sales/domain/protocol/customerBody'
import type { Money } from '@sales/domain/rules/money'
import { findPeriodProblem, findSpecialPriceProblem } from '@sales/domain/rules/terms'
import { z } from 'zod'

import type { Format } from '../../../i18n/format'
import { checkedBy, typedMoney, typedNumber } from '../../common/customers/formRules'

const choice = z.string().transform((id) => id || null)
const period = { validFrom: z.string().nullable(), validTo: z.string().nullable() }
const owned = { id: z.string(), customerId: z.string() }

const terms = z.object({
  priceTypeId: choice,
  discountPct: typedNumber.transform((percent) => percent ?? 0),
  creditLimit: typedMoney,
  paymentTermDays: typedNumber,
})

export const termsForm = terms.superRefine(checkedBy(termsBody))

export const contractForm = terms
  .extend({ ...owned, ...period, number: z.string().trim() })
  .superRefine(checkedBy(EDITED_LISTS.contracts.row, findPeriodProblem))

/** Only the chosen target and the chosen kind of figure count, whatever the hidden fields hold. */
export const specialPriceForm = z
  .object({
    ...owned,
    ...period,
    target: z.enum(['productId', 'groupId']),
    figure: z.enum(['price', 'discountPct']),
    contractId: choice,
    productId: choice,
    groupId: choice,
    price: typedMoney,
    discountPct: typedNumber,
    minQty: typedNumber,
  })
  .transform((row) => ({
    ...row,
    [row.target === 'productId' ? 'groupId' : 'productId']: null,
    [row.figure === 'price' ? 'discountPct' : 'price']: null,
  }))
  .superRefine(
    checkedBy(EDITED_LISTS.specialPrices.row, (row) => {
      const problem = findSpecialPriceProblem({ ...row, source: 'app' }, undefined)
      // The fault belongs beside whichever field of its pair is on show.
      const shown: Record<string, string> = { productId: row.target, price: row.figure }
      return problem && { ...problem, field: shown[problem.field] ?? problem.field }
    }),
  )

export const numberText = (value: number | null | undefined, format: Format) =>
  value == null ? '' : format.editable(value)

export const moneyText = (amount: Money | null | undefined, format: Format) =>
  amount == null ? '' : format.editableAmount(amount)

export const termValues = (row: Terms | undefined, format: Format) => ({
  priceTypeId: row?.priceTypeId ?? '',
  discountPct: numberText(row?.discountPct || null, format),
  creditLimit: moneyText(row?.creditLimit, format),
  paymentTermDays: numberText(row?.paymentTermDays, format),
})
