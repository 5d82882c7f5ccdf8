import { startCompany } from '@sales/server/test/company'

import { startOrder } from '../../src/storage/commands/orderDrafts'
import { setQuantity } from '../../src/storage/commands/orderLines'
import { postOrder } from '../../src/storage/commands/postOrder'
import { findDocument } from '../../src/storage/documents'
import { startPhone } from './phone'

/** The sample company with these changes, and its agent's phone driven by the editor's commands. */
export async function startSelling(changes = {}, phoneOptions = {}) {
  const company = await startCompany()
  await company.backOffice.send(changes)
  const phone = await (await startPhone(company.installation, phoneOptions)).signIn('agent')

  async function draft(quantities, customerId = 'shop') {
    const id = await startOrder(phone.workspace, customerId)
    for (const [productId, qty] of Object.entries(quantities)) {
      await setQuantity(phone.workspace, id, productId, qty)
    }
    return id
  }

  return {
    ...company,
    phone,
    draft,
    order: (id) => findDocument(phone.workspace, 'order', id),
    async post(quantities, customerId = 'shop') {
      const id = await draft(quantities, customerId)
      await postOrder(phone.workspace, id)
      return id
    },
    async change(more) {
      await company.backOffice.send(more)
      await phone.sync()
    },
  }
}
