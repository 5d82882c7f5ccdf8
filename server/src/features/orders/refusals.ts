import { Refusal } from '@sales/domain/protocol/refusal'
import { moneyToWire as money } from '@sales/domain/rules/money'
import type { OrderProblem } from '@sales/domain/rules/ordering'

function describe(problem: OrderProblem): string {
  switch (problem.code) {
    case 'total_mismatch':
      return `The lines add up to ${money(problem.expected)}, which is not the total`
    case 'customer_blocked':
      return `The customer is blocked${problem.reason ? `: ${problem.reason}` : ''}`
    case 'contract_not_valid':
      return "The contract is not this customer's, or is not valid on the day of posting"
    case 'no_price':
      return `The product in line ${problem.line + 1} has no price for this customer`
    case 'mark_codes':
      return `The mark codes in line ${problem.line + 1} are wrong: ${problem.reason.replace(/_/g, ' ')}`
    case 'credit_limit':
      return `The credit limit is ${money(problem.limit)} and ${money(problem.exposure)} of it is used, so this order of ${money(problem.total)} is ${money(problem.excess)} over`
  }
}

export const orderRefusal = (problem: OrderProblem) => new Refusal(problem.code, describe(problem))
