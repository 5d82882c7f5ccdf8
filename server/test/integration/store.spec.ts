import { expect, test } from 'vitest'
import { startCompany } from '../setup/company'

test('of writes that share a commit, one that fails undoes only its own rows', async () => {
  const { installation, orgId, agent } = await startCompany()
  const { store } = installation.context
  const write = (id, afterwards = async (_org) => {}) =>
    store.write(orgId, async (org) => {
      await org.put('productGroups', [{ id, name: id }])
      await afterwards(org)
    })
  const outcomes = await Promise.allSettled([
    write('first'),
    write('refused', () => Promise.reject(new Error('No'))),
    write('broken', (org) => org.put('productGroups', [{ id: 'nameless' }])),
    write('last'),
  ])
  expect(outcomes.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'rejected',
    'fulfilled',
  ])
  expect(await agent.ids('productGroups')).toEqual(['dairy', 'first', 'last'])
})
