import type { DocumentRow } from '../entities/entity'
import type { Row } from '../entities/registry'
import { orderValue } from './credit'
import { sumMoney, type Money } from './money'
import { DAYS_ON_PHONES } from './retention'

export const STATEMENT_DAYS = DAYS_ON_PHONES

interface AcceptedDocuments {
  orders: readonly Row<'orders'>[]
  payments: readonly Row<'payments'>[]
  returns: readonly Row<'returns'>[]
}

function entry(type: 'order' | 'payment' | 'return', document: DocumentRow, move: Money) {
  const { postedAt, postedDay, backOfficeNumber } = document
  return { type, at: postedAt ?? '', day: postedDay ?? '', number: backOfficeNumber, move }
}

/** It ends on the debt. Whatever the documents do not explain is in the opening balance. */
export function statementOf(debt: Money, { orders, payments, returns }: AcceptedDocuments) {
  const moves = [
    ...orders.filter(({ invoiced }) => invoiced).map((row) => entry('order', row, orderValue(row))),
    ...payments.map((row) => entry('payment', row, -row.amount)),
    ...returns.map((row) => entry('return', row, -row.total)),
  ].sort((a, b) => a.at.localeCompare(b.at))
  const opening = debt - sumMoney(moves.map(({ move }) => move))
  let balance = opening
  return { opening, entries: moves.map((move) => ({ ...move, balance: (balance += move.move) })) }
}
