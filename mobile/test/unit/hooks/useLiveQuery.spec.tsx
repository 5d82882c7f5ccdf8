import { act, render, screen } from '@testing-library/react-native'
import Sqlite from 'better-sqlite3'
import { Text } from 'react-native'

import { IsCovered, useLiveQuery } from '../../../src/hooks/useLiveQuery'
import { EngineContext } from '../../../src/state/session'
import { LocalFile } from '../../../src/storage/localFile'
import { Preferences } from '../../../src/storage/preferences'
import { Shelf } from '../../../src/storage/shelf'
import { connectSqlite } from '../../setup/nodeSqlite'

beforeEach(() => jest.useFakeTimers())

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms))

async function showGroups() {
  const file = new LocalFile(connectSqlite(new Sqlite(':memory:')))
  const shelf = await Shelf.open(file, await Preferences.open(file), { userId: 'u', orgId: 'o' })
  const engine = { shelf, connected: {} }
  const query = jest.fn(({ db }) => db.selectFrom('productGroups').selectAll().execute())
  const Groups = () => <Text>{useLiveQuery(query).data?.length} groups</Text>
  const app = (isCovered: boolean) => (
    <EngineContext value={engine}>
      <IsCovered value={isCovered}>
        <Groups />
      </IsCovered>
    </EngineContext>
  )
  render(app(false))
  await wait(0)
  return {
    query,
    add: (id: string) =>
      act(() => shelf.db.insertInto('productGroups').values({ id, name: id }).execute()),
    async cover(isCovered: boolean) {
      screen.rerender(app(isCovered))
      await wait(0)
    },
  }
}

test('covering a screen and coming back reads nothing, unless the clock has moved on', async () => {
  const { query, cover } = await showGroups()
  await cover(true)
  await wait(5000)
  await cover(false)
  expect(query).toHaveBeenCalledTimes(1)
  await cover(true)
  await wait(60_000)
  await cover(false)
  expect(query).toHaveBeenCalledTimes(2)
})

test('a covered screen reads changes together after a pause, or as soon as it is back', async () => {
  const { query, add, cover } = await showGroups()
  await cover(true)
  await add('dairy')
  await add('drinks')
  await wait(0)
  expect(screen.getByText('0 groups')).toBeOnTheScreen()
  await wait(1000)
  expect(screen.getByText('2 groups')).toBeOnTheScreen()
  expect(query).toHaveBeenCalledTimes(2)

  await add('tea')
  await cover(false)
  expect(screen.getByText('3 groups')).toBeOnTheScreen()
})
