import { expect, test } from 'vitest'
import { TOLD_AT_ONCE } from '../../../src/realtime/roomNews'
import { startCompany } from '../../setup/company'
import { connectSocket } from '../../setup/sockets'

test('many phones all hear of a burst of changes, without an event for each', async () => {
  const { installation, agent, orgId } = await startCompany()
  const phones = await Promise.all(
    Array.from({ length: TOLD_AT_ONCE + 5 }, () => connectSocket(installation, agent)),
  )
  const put = (entity, row) =>
    installation.context.store.write(orgId, (org) => org.put(entity, [row]))
  await Promise.all([
    ...Array.from({ length: 20 }, (_, stockQty) => put('products', { id: 'milk', stockQty })),
    put('productGroups', { id: 'last', name: 'The last change' }),
  ])

  for (const { heard } of phones) {
    await expect
      .poll(() => heard('sync:changed').at(-1)?.entities, { timeout: 10_000 })
      .toContain('productGroups')
    expect(heard('sync:changed')[0].entities).toEqual(['products'])
    expect(heard('sync:changed').length).toBeLessThan(10)
  }
})
