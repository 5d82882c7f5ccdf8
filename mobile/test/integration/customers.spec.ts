import { addDays, weekdayOf } from '@sales/domain/rules/calendar'
import { startCompany } from '@sales/server/test/company'
import Papa from 'papaparse'
import { expect, test } from 'vitest'

import { priceListFile, statementFile } from '../../src/features/common/customers/customerFiles'
import { formatFor } from '../../src/i18n/format'
import { addNote, removeNote } from '../../src/storage/commands/customerNotes'
import { postProposal, saveProposal } from '../../src/storage/commands/proposals'
import { findCustomerCard, listNotes } from '../../src/storage/queries/customerCard'
import { listCustomers } from '../../src/storage/queries/customers'
import { findProposalDraft } from '../../src/storage/queries/proposals'
import { todayIn } from '../../src/storage/workspace'
import { queueOrder } from '../setup/orders'
import { startPhone } from '../setup/phone'

async function start(changesOn = (_today) => ({}), login = 'agent') {
  const company = await startCompany()
  const phone = await (await startPhone(company.installation)).signIn(login)
  await company.backOffice.send(changesOn(todayIn(phone.workspace)))
  await phone.sync()
  const found = async (query) => (await listCustomers(phone.workspace, query)).map(({ id }) => id)
  return { ...company, phone, found }
}

const mine = (id, name, fields = {}) => ({ id, name, agentLogins: ['agent'], ...fields })

test('search folds case, ё and apostrophes, and takes words in any order from any field', async () => {
  const { found } = await start(() => ({
    customers: [
      mine('curd', 'Творог и сыр', { taxId: '305112233', address: 'ул. Навои, 12' }),
      mine('birch', 'Берёзка', { contacts: [{ name: 'Olga', phone: '+998 (90) 123-45-67' }] }),
      mine('half', 'Всё за 50%', { contacts: [{ name: '', phone: '998935550011' }] }),
      mine('five', 'Market 500'),
      mine('uzbek', 'Oʻzbek Non'),
    ],
  }))
  const cases = {
    творог: ['curd'],
    берез: ['birch'],
    '50%': ['half'],
    "o'z": ['uzbek'],
    'O’Z': ['uzbek'],
    'НАВОИ творог': ['curd'],
    '305112': ['curd'],
    '901234567': ['birch'],
    '90 123 45 67': ['birch'],
    '+998 93 555-00-11': ['half'],
    'd-17 corner': ['shop'],
    'D-18': [],
    _: [],
  }
  for (const [search, ids] of Object.entries(cases))
    expect(await found({ search }), search).toEqual(ids)
})

test('a debt alone brings a customer near the limit', async () => {
  const { found } = await start(() => ({ customers: [{ id: 'shop', debt: '800' }] }))
  expect(await found({ filters: ['nearLimit'] })).toEqual(['shop'])
})

test('filters, sorts and row figures follow the rules', async () => {
  const invoice = (customerId, dueDate) => ({
    id: customerId,
    customerId,
    number: '1',
    date: '2020-01-01',
    dueDate,
    amount: '300',
  })
  const { phone, found, agent } = await start((today) => ({
    customers: [
      mine('late', 'Late', { debt: '200', category: 'Café', visitDays: [weekdayOf(today)] }),
      mine('paid', 'Paid', { debt: '0', visitDays: [weekdayOf(addDays(today, 1))] }),
      { id: 'shop', debt: '600' },
    ],
    debts: [
      invoice('late', addDays(today, -1)),
      invoice('paid', '2020-02-01'),
      invoice('shop', today),
    ],
    contracts: [
      { id: 'ending', customerId: 'late', number: 'E', validTo: addDays(today, 14) },
      { id: 'ended', customerId: 'paid', number: 'F', validTo: addDays(today, -1) },
    ],
  }))
  expect(await found({ filters: ['nearLimit'] })).toEqual([])
  await queueOrder(phone)

  expect(await listCustomers(phone.workspace)).toMatchObject([
    { id: 'shop', debt: 60000, overdue: 0, credit: { state: 'near', available: 11500 } },
    { id: 'late', overdue: 20000, credit: { state: 'unlimited' } },
    { id: 'paid', overdue: 0, credit: { state: 'noContract' } },
  ])
  for (const filter of ['route', 'overdue', 'expiring'])
    expect(await found({ filters: [filter] })).toEqual(['late'])
  expect(await found({ filters: ['nearLimit'] })).toEqual(['shop'])
  expect(await found({ filters: ['quiet'] })).toEqual(['late', 'paid'])
  expect(await found({ filters: ['quiet', 'nearLimit'] })).toEqual([])
  expect(await found({ category: 'Café' })).toEqual(['late'])
  expect(await found({ agentId: agent.id, sort: 'debt', limit: 2 })).toEqual(['shop', 'late'])
  expect(await found({ agentId: 'nobody' })).toEqual([])
  expect((await found({ sort: 'lastOrder' }))[0]).toBe('shop')
})

test('a filter finds its customers however far down the list they are', async () => {
  const { found } = await start(() => ({
    customers: Array.from({ length: 600 }, (_, n) => mine(`c${n}`, `Z${1000 + n}`, { debt: '1' })),
    debts: [
      {
        id: 'd',
        customerId: 'c599',
        number: '1',
        date: '2020-01-01',
        dueDate: '2020-01-02',
        amount: '1',
      },
    ],
  }))
  expect(await found({ filters: ['overdue'], limit: 10 })).toEqual(['c599'])
})

test('a note written offline survives a killed app and reaches the manager once', async () => {
  const { phone, supervisor } = await start()
  phone.network.setOffline(true)
  const id = await addNote(phone.workspace, 'shop', ' Closed 13–14 ')
  await removeNote(phone.workspace, await addNote(phone.workspace, 'shop', 'A slip'))
  await phone.relaunch()
  expect(await listNotes(phone.workspace, 'shop')).toMatchObject([{ id, status: 'queued' }])

  phone.network.setOffline(false)
  await phone.sync()
  expect(await listNotes(phone.workspace, 'shop')).toMatchObject([{ id, status: null }])
  expect(await supervisor.rows('customerNotes')).toMatchObject([{ id, text: 'Closed 13–14' }])
  await removeNote(phone.workspace, id)
  await phone.sync()
  expect(await supervisor.rows('customerNotes')).toEqual([])
})

test('a correction drafted before a sync sends only what its author changed', async () => {
  const { phone, backOffice } = await start(() => ({ customers: [{ id: 'shop', taxId: ' 12 ' }] }))
  const id = phone.workspace.newId()
  const opened = await findProposalDraft(phone.workspace, id, 'shop')
  await expect(postProposal(phone.workspace, opened)).rejects.toMatchObject({
    code: 'nothing_corrected',
  })
  await saveProposal(phone.workspace, {
    ...opened,
    details: { ...opened.details, address: 'Mill Lane ' },
  })
  await backOffice.send({ customers: [{ id: 'shop', name: 'Renamed' }] })
  await phone.relaunch()
  await phone.sync()

  await postProposal(phone.workspace, await findProposalDraft(phone.workspace, id, null))
  await phone.sync()
  expect(await backOffice.waiting()).toMatchObject([{ corrected: ['address'] }])
  await backOffice.accept({ id, revision: 1 })
  await phone.sync()
  expect(await phone.rows('customers')).toMatchObject([
    { name: 'Renamed', address: 'Mill Lane', taxId: ' 12 ' },
  ])
})

const cellsOf = ({ content }, delimiter = ',') => Papa.parse(content, { delimiter }).data
const formatIn = (language) => formatFor(language, { currency: 'UZS', timeZone: 'UTC' })

test('the price list has every tier, no unpriced product, and no formula', async () => {
  const { phone } = await start(() => ({
    customers: [{ id: 'shop', name: '=SUM(A1)\nLtd' }],
    products: [
      { id: 'milk', name: '@Milk; "fresh"', sku: '-1+1' },
      { id: 'unpriced', name: 'Unpriced' },
    ],
    specialPrices: [
      {
        id: 's',
        customerId: 'shop',
        productId: 'milk',
        price: '90',
        minQty: 10,
        validTo: '2099-01-31',
      },
    ],
  }))
  const card = await findCustomerCard(phone.workspace, 'shop')
  const options = { contractId: 'shop-contract', reasonOf: () => 'why' }
  const cells = cellsOf(await priceListFile(phone.workspace, card, formatIn('ru'), options), ';')
  expect(cells[1][1]).toBe("'=SUM(A1)\nLtd")
  expect(cells.slice(7)).toEqual([
    ["'-1+1", `'@Milk; "fresh"`, 'pcs', '1', '95,00', '', 'why'],
    ["'-1+1", `'@Milk; "fresh"`, 'pcs', '10', '90,00', '2099-01-31', 'why'],
    ['T-1', 'Творог', 'kg', '1', '9,60', '', 'why'],
  ])
})

test('a statement runs from its opening balance to the debt, without pending documents', async () => {
  const { phone, agent, backOffice } = await start(() => ({
    customers: [{ id: 'shop', debt: '-20' }],
  }))
  const order = agent.order()
  await agent.upload('order', order)
  await backOffice.accept(order, { backOfficeNumber: 'ZK-1' })
  const payment = agent.document({ customerId: 'shop', method: 'cashRegister', amount: '100' })
  await agent.upload('payment', payment)
  await backOffice.accept(payment, { backOfficeNumber: 'PK-1' })
  await agent.upload('order', agent.order())
  await phone.sync()

  const card = await findCustomerCard(phone.workspace, 'shop')
  const cells = cellsOf(await statementFile(phone.workspace, card, formatIn('en')))
  expect(cells.slice(6, 10).map((row) => row.slice(2))).toEqual([
    ['', '', '', '-20.00'],
    ['ZK-1', '285.00', '', '265.00'],
    ['PK-1', '', '100.00', '165.00'],
    ['', '', '', '165.00'],
  ])
})
