import type { Row } from '../entities/registry'
import { addDays, monthOf, type Day } from './calendar'
import { orderValue, type ValuedOrder } from './credit'
import { lineAmount, sumMoney, sumQuantities, type Money } from './money'
import { soldQtyOf } from './ordering'
import { QUIET_DAYS } from './standing'

type PostedOrder = ValuedOrder & Pick<Row<'orders'>, 'postedDay' | 'lines'>

export interface BoughtProduct {
  productId: string
  name: string
  unit: string | null
  qty: number
  amount: Money
  lastDay: Day
}

const FEWEST_MONTHS = 3
const MOST_MONTHS = 12
const LISTED_PRODUCTS = 5

function salesByMonth(orders: readonly PostedOrder[], today: Day) {
  const months: { month: string; amount: Money }[] = []
  for (let day = today; months.length < MOST_MONTHS; day = addDays(`${monthOf(day)}-01`, -1)) {
    const month = monthOf(day)
    const reachesBack = orders.some(({ postedDay }) => monthOf(postedDay ?? today) <= month)
    if (!reachesBack && months.length >= FEWEST_MONTHS) break
    const ofMonth = orders.filter(({ postedDay }) => postedDay?.startsWith(month))
    months.unshift({ month, amount: sumMoney(ofMonth.map(orderValue)) })
  }
  return months
}

/** By value, counting what was delivered or confirmed where that differs from what was ordered. */
function boughtProducts(orders: readonly PostedOrder[]): BoughtProduct[] {
  const products = new Map<string, BoughtProduct>()
  for (const { postedDay, lines } of orders) {
    for (const { productId, name, unit, price, ...line } of lines) {
      const qty = soldQtyOf(line)
      if (qty === 0 || !postedDay) continue
      const known = products.get(productId)
      products.set(productId, {
        ...{ productId, name, unit },
        qty: sumQuantities([known?.qty ?? 0, qty]),
        amount: (known?.amount ?? 0) + lineAmount({ qty, price }),
        lastDay: known && known.lastDay > postedDay ? known.lastDay : postedDay,
      })
    }
  }
  return [...products.values()].sort((a, b) => b.amount - a.amount)
}

export function buyingHabitsOf(orders: readonly PostedOrder[], today: Day) {
  const products = boughtProducts(orders)
  const lately = addDays(today, -QUIET_DAYS)
  return {
    months: salesByMonth(orders, today),
    top: products.slice(0, LISTED_PRODUCTS),
    lapsed: products.filter(({ lastDay }) => lastDay < lately).slice(0, LISTED_PRODUCTS),
  }
}
