import type { DeliveryProblem } from '../rules/delivery'
import { invalidAt, Refusal } from './refusal'

const FAULTS = {
  nothing_delivered: ['lines', 'Nothing was handed over: record a failed attempt instead'],
  above_confirmed: ['lines', 'More is handed over than the back office confirmed'],
  reason_required: ['reason', 'A shortfall needs a reason'],
} as const

export function deliveryRefusal(problem: DeliveryProblem): Refusal {
  if (problem === 'not_deliverable') {
    return new Refusal(problem, 'You have already delivered this order')
  }
  const [field, text] = FAULTS[problem]
  const { code, message, details } = invalidAt([field], text)
  return new Refusal(code, message, { ...details, reason: `delivery_${problem}` })
}
