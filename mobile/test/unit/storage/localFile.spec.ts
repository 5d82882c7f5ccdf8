import { setImmediate as nextTurn } from 'node:timers/promises'
import Sqlite from 'better-sqlite3'
import { Kysely } from 'kysely'
import { expect, test } from 'vitest'
import { LocalFile } from '../../../src/storage/localFile'
import { connectSqlite } from '../../setup/nodeSqlite'

/** Each statement takes a while, as on a device, where SQLite has a thread of its own. */
function openSlowFile() {
  const sqlite = new Sqlite(':memory:')
  sqlite.exec('create table sums (amount integer); insert into sums values (1)')
  const connection = connectSqlite(sqlite)
  const running = { now: 0, most: 0 }
  const slowly = (method) => async (query, parameters) => {
    running.most = Math.max(running.most, ++running.now)
    await nextTurn()
    running.now--
    return connection[method](query, parameters)
  }
  const file = new LocalFile({ all: slowly('all'), run: slowly('run') })
  const db = new Kysely({ dialect: file.dialect() })
  const read = async () => (await db.selectFrom('sums').selectAll().execute())[0].amount
  const write = (amount, through = db) => through.updateTable('sums').set({ amount }).execute()
  return { file, db, running, read, write }
}

test('reads overlap, and each sees the writes that were asked for before it', async () => {
  const { running, read, write } = openSlowFile()
  const work = [read(), read(), read(), write(2), read(), write(3), read()]
  expect((await Promise.all(work)).filter(Number.isInteger)).toEqual([1, 1, 1, 2, 3])
  expect(running.most).toBe(3)
})

test('nobody sees or hears of a transaction that is rolled back', async () => {
  const { file, db, read, write } = openSlowFile()
  const heard = []
  file.onChange((tables) => heard.push(...tables))
  let meanwhile
  const failing = db.transaction().execute(async (inside) => {
    await write(2, inside)
    meanwhile = Promise.all([read(), read()])
    await write(3, inside)
    throw new Error('Changed my mind')
  })
  await expect(failing).rejects.toThrow('Changed my mind')
  expect(await meanwhile).toEqual([1, 1])
  expect(heard).toEqual([])
})

test('a statement that fails gives up its turn', async () => {
  const { db, read, write } = openSlowFile()
  await expect(db.selectFrom('nothing').selectAll().execute()).rejects.toThrow('no such table')
  await write(2)
  expect(await read()).toBe(2)
})
