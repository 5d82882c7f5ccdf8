import type { Row } from '@sales/domain/entities/registry'
import type { DocumentResult } from '@sales/domain/protocol/exchange'
import { invalidAt } from '@sales/domain/protocol/refusal'
import { can } from '@sales/domain/rules/access'
import { orderValue } from '@sales/domain/rules/credit'
import { moneyToWire, totalOf } from '@sales/domain/rules/money'
import { findOrderProblem, spreadOverLines } from '@sales/domain/rules/ordering'
import { quotePrice } from '@sales/domain/rules/pricing'
import type { OrgWriter } from '../../storage/orgWriter'
import { requireEverHeld, type DocumentKind } from '../documents/kind'
import { loadOrderFacts } from './facts'
import { pricesOnPhone } from './pricesOnPhone'
import { orderRefusal } from './refusals'

async function findForwarderId(org: OrgWriter, login: string): Promise<string> {
  const [user] = await org.findBy('users', 'login', [login.trim().toLowerCase()])
  if (user && can(user.role, 'deliver')) return user.id
  throw invalidAt(['forwarderLogin'], `No forwarder has the login ${login}`)
}

/** A product that the back office leaves out of its confirmed lines is not shipped. */
function confirm(order: Row<'orders'>, confirmed: NonNullable<DocumentResult['lines']>) {
  const quantities = spreadOverLines(order.lines, confirmed)
  if (!quantities) throw invalidAt(['lines'], 'More is confirmed than was ordered')
  const lines = order.lines.map((line, index) => ({
    ...line,
    confirmedQty: quantities[index] ?? 0,
  }))
  const confirmedTotal = totalOf(
    lines.map(({ price, confirmedQty }) => ({ price, qty: confirmedQty })),
  )
  return { lines, confirmedTotal }
}

export const orderKind: DocumentKind<'order'> = {
  cancellable: true,
  amendable: true,

  async examine(org, upload) {
    const { body } = upload
    await requireEverHeld(org, upload.author, 'customers', body.customerId)
    const facts = await loadOrderFacts(org, upload)
    const problem = findOrderProblem(body, facts)
    if (problem) throw orderRefusal(problem)

    // The agent's prices stand. The server only sets its own figure beside each.
    const terms = facts.contract && { ...facts, contract: facts.contract }
    const lines = body.lines.map(({ productId, qty, price, markCodes }) => {
      const product = facts.products.get(productId)
      const expectedPrice = (product && terms && quotePrice(product, qty, terms)?.price) ?? price
      const { name = '', unit = null } = product ?? {}
      return { productId, qty, price, markCodes, name, unit, expectedPrice }
    })
    const below = lines.filter(({ price, expectedPrice }) => price < expectedPrice)
    const known = facts.contract ? await pricesOnPhone(org, upload, facts.contract, below) : []
    const undercuts = below.some(({ price }, line) => !known[line]?.some((was) => was <= price))
    return {
      fields: {
        customerId: body.customerId,
        customerName: facts.customer?.name,
        lines,
        flags: undercuts ? ['price_below_rule'] : [],
      },
      forBackOffice: {
        lines: lines.map(({ productId, qty, price, markCodes, expectedPrice }) => ({
          productId,
          qty,
          price: moneyToWire(price),
          markCodes,
          expectedPrice: moneyToWire(expectedPrice),
        })),
      },
    }
  },

  async onAnswer(org, order, { status, forwarderLogin, invoiced, lines }) {
    if (status === 'rejected') return
    const isOpen = order.status === 'accepted'
    return {
      invoiced: invoiced ?? true,
      ...(isOpen && forwarderLogin
        ? { forwarderId: await findForwarderId(org, forwarderLogin) }
        : {}),
      ...(isOpen && lines ? confirm(order, lines) : {}),
    }
  },

  debtEffect: (order) => (order.invoiced ? orderValue(order) : 0),
}
