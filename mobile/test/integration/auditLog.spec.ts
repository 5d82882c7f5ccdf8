import { randomUUID } from 'node:crypto'

import { ok, startCompany } from '@sales/server/test/company'
import { expect, onTestFinished, test } from 'vitest'

import { describeAudit } from '../../src/features/admin/audit/describeAudit'
import { formatFor } from '../../src/i18n/format'
import { i18n } from '../../src/i18n/i18n'

async function readLog({ admin, orgId }, language) {
  await i18n.changeLanguage(language)
  onTestFinished(() => void i18n.changeLanguage('en'))
  const format = formatFor(language, { currency: 'UZS', timeZone: 'UTC' })
  const { items, names } = ok(await admin.get(`/admin/audit?orgId=${orgId}`))
  return items.map((entry) => {
    const { title, lines } = describeAudit(entry, names, format)
    return [title, ...lines.map(({ label, value }) => `${label}: ${value}`)].map((line) =>
      line.replace(/\s/g, ' '),
    )
  })
}

test('the audit log says in words what was decided, and on what', async () => {
  const company = await startCompany()
  const { admin, supervisor, agent, orgId } = company
  const id = randomUUID()
  const order = { orderId: randomUUID(), customerId: 'shop', contractId: 'shop-contract' }
  ok(await agent.post('/credit-requests', { id, orgId, ...order, total: '12000.50' }))
  ok(await supervisor.post(`/credit-requests/${id}/decision`, { decision: 'approved' }))
  for (const targetAmount of ['1000', '2500']) {
    const target = { agentId: agent.id, month: '2030-03', kind: 'product', refId: 'milk' }
    ok(await admin.post('/admin/plan-targets', { orgId, targets: [{ ...target, targetAmount }] }))
  }
  const questions = [{ id: 'q', text: 'Чисто?', kind: 'bool', required: true }]
  ok(await admin.post('/admin/survey-templates', { orgId, id: 'survey', name: 'Зал', questions }))

  const [template, plan, , credit] = await readLog(company, 'en')
  expect(credit).toEqual([
    'Credit request decided',
    'Name: Corner Shop',
    'Amount: 12,000.50 UZS',
    'Status: Awaiting a decision → Approved',
  ])
  expect(plan.sort()).toEqual([
    'For: Milk',
    'Kind: By product',
    'Month: March 2030',
    'Plan set: agent',
    'Target: 1,000.00 UZS → 2,500.00 UZS',
  ])
  expect(template).toContain('Questions: Чисто? (Yes or no, Required)')

  const lines = (await readLog(company, 'ru')).flat()
  expect(lines.length).toBeGreaterThan(30)
  expect(lines.filter((line) => !/^[А-Я]/.test(line))).toEqual([])
})
