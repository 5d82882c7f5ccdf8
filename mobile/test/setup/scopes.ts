/** Who should see what, worked out the slow and obvious way, with none of the product's code. */
export class Scopes {
  people = new Map()
  products = new Set()
  prices = new Map()
  customers = new Map()
  orders = new Map()

  of(login) {
    const { role } = this.people.get(login)
    const orders = [...this.orders]
    const present = (other) => (this.people.get(other)?.belongs ? this.people.get(other) : {})
    const leads = (other) => role === 'supervisor' && present(other).lead === login
    const holds = {
      admin: () => true,
      agent: (id) => this.customers.get(id).agents.includes(login),
      supervisor: (id) =>
        this.customers
          .get(id)
          .agents.some((agent) => leads(agent) && present(agent).role === 'agent'),
      forwarder: (id) =>
        orders.some(([, order]) => order.customer === id && order.forwarder === login),
    }[role]

    const customers = [...this.customers.keys()].filter(holds).sort()
    const seesTerms = role !== 'forwarder'
    const priceTypes = customers.map((id) => this.customers.get(id).priceType)
    const seesOrder = ({ author, forwarder, customer }) =>
      role === 'admin' ||
      [author, forwarder].some((named) => named === login || leads(named)) ||
      (seesTerms && customers.includes(customer))
    return {
      customers,
      contracts: customers,
      specialPrices: seesTerms ? customers : [],
      products: [...this.products].sort(),
      prices: Object.fromEntries(
        [...this.prices].filter(
          ([id]) => role === 'admin' || (seesTerms && priceTypes.includes(id.split(':')[1])),
        ),
      ),
      orders: orders
        .filter(([, order]) => seesOrder(order))
        .map(([id]) => id)
        .sort(),
    }
  }
}
