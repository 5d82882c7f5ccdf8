import { randomUUID } from 'node:crypto'
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { restoreBackup, writeBackup } from '@sales/server/features/maintenance/backup'
import { moveToPostgres } from '@sales/server/features/maintenance/moveToPostgres'
import { foundSampleCompany } from '@sales/server/test/company'
import { newStorage, startInstallation } from '@sales/server/test/installation'
import { expect, onTestFinished, test } from 'vitest'

import { queueOrder } from '../setup/orders'
import { startPhone } from '../setup/phone'

const HOUR_MS = 3_600_000

async function startEmbedded() {
  const installation = await startInstallation({ environment: { DATABASE_URL: '' } })
  const folder = mkdtempSync(join(tmpdir(), 'sales-backup-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  return { installation, dataDir: installation.env.DATA_DIR, folder, file: join(folder, 'backup') }
}

test('after a restore a phone stays signed in, resyncs and resends what was lost', async () => {
  const { installation, dataDir, file } = await startEmbedded()
  const { backOffice } = await foundSampleCompany(installation)
  const phone = await (await startPhone(installation)).signIn('agent')
  const saved = await queueOrder(phone, { qty: 1 })
  await phone.sync()
  const photo = join(dataDir, 'photos', 'ab', randomUUID())
  mkdirSync(join(photo, '..'), { recursive: true })
  writeFileSync(photo, 'pixels')
  expect(writeBackup(dataDir, file)).toBe(1)
  expect(statSync(file).mode & 0o777).toBe(0o600)

  await backOffice.send({ products: [{ id: 'later', name: 'Added after the backup' }] })
  const lost = []
  for (let refreshes = 0; refreshes < 3; refreshes++) {
    installation.advanceClock(HOUR_MS)
    lost.push(await queueOrder(phone, { qty: 1 }))
    await phone.sync()
  }
  expect(await phone.ids('products')).toContain('later')

  await installation.restart(async () => {
    rmSync(dataDir, { recursive: true })
    await restoreBackup(file, dataDir)
  })
  expect(await backOffice.waiting()).toMatchObject([{ id: saved }])
  expect(readFileSync(photo, 'utf8')).toBe('pixels')

  installation.advanceClock(HOUR_MS)
  await phone.sync()
  await phone.sync()
  expect((await backOffice.waiting()).map(({ id }) => id)).toEqual([saved, ...lost])
  expect((await phone.rows('orders')).map(({ status }) => status)).toEqual(Array(4).fill('sent'))
  expect(await phone.ids('products')).toEqual(['curd', 'milk'])
})

test('a restore takes only a whole backup, and only into an empty folder', async () => {
  const { dataDir, folder, file } = await startEmbedded()
  writeBackup(dataDir, file)
  await expect(restoreBackup(file, dataDir)).rejects.toThrow('is not empty')
  expect(() => writeBackup(dataDir, join(dataDir, 'sales.db'))).toThrow('the database itself')

  const whole = readFileSync(file)
  for (const bytes of [whole.subarray(0, whole.length / 2), 'a letter', '']) {
    writeFileSync(file, bytes)
    await expect(restoreBackup(file, join(folder, 'new'))).rejects.toThrow('is not a backup')
    expect(existsSync(join(folder, 'new'))).toBe(false)
  }
  expect(readdirSync(folder)).toEqual(['backup'])
})

test.runIf(process.env.TEST_DATABASE_URL)(
  'phones carry on after a move to PostgreSQL',
  async () => {
    const environment = await newStorage()
    const { installation, dataDir } = await startEmbedded()
    const { backOffice } = await foundSampleCompany(installation)
    const phone = await (await startPhone(installation)).signIn('agent')
    const before = await queueOrder(phone)
    await phone.sync()

    const move = () => moveToPostgres(dataDir, environment.DATABASE_URL)
    await expect(move()).rejects.toThrow('Stop the server first')
    await installation.restart(async () => {
      await move()
      await expect(move()).rejects.toThrow('already holds an installation')
      rmSync(join(dataDir, 'sales.db'))
      installation.env.DATABASE_URL = environment.DATABASE_URL
    })

    await backOffice.accept({ id: before, revision: 1 })
    const after = await queueOrder(phone)
    await phone.sync()
    expect(await backOffice.waiting()).toMatchObject([{ id: after }])
    expect(await phone.rows('customers')).toMatchObject([{ debt: 28500 }])
  },
)
