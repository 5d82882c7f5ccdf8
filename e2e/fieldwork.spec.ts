import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import sharp from 'sharp'

import { filmDataMatrix } from './fixtures/camera'
import { button, openCard, shown, totalOn } from './fixtures/ordering'
import { test as base, DESK, expect, goOffline, goOnline, openSection } from './fixtures/test'
import { tap } from './fixtures/workday'

const BARCODE = '4870216760007'
const WITH_CAMERA = { permissions: ['camera'] }

const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'sales-camera-'))
      const film = await filmDataMatrix(`(01)0${BARCODE}(21)qKkdi+S(93)U3g5`, join(folder, 'a.y4m'))
      await use({ ...launchOptions, args: [...launchOptions.args, ...film] })
      rmSync(folder, { recursive: true })
    },
    { scope: 'worker' },
  ],
})

const markMilk = ({ backOffice }) =>
  backOffice.send({ products: [{ id: 'milk', isMarked: true, barcodes: [BARCODE] }] })

const scanMessage = (page) => page.getByTestId('scan-message')

const expectPicture = (page, name) =>
  expect
    .poll(() =>
      page
        .getByRole('img', { name, exact: true })
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0)

test('check 6: the same DataMatrix is refused the second time', async ({ company, openApp }) => {
  await markMilk(company)
  const page = await openApp('agent', WITH_CAMERA)
  await goOffline(page)
  await openCard(page)
  await tap(page, 'New order')
  await button(page, /^Scan/).first().click()
  await expect(scanMessage(page)).toContainText(/Milk: 1\spcs/)
  await tap(page, 'Done')
  await button(page, /^Scan/).first().click()
  await expect(scanMessage(page)).toContainText('This unit is already in the order.')
  await tap(page, 'Done')
  await expect(totalOn(page)).toContainText('95.00')
  await tap(page, 'Post')
  await goOnline(page)
  await expect
    .poll(company.backOffice.waiting)
    .toMatchObject([{ lines: [{ qty: 1, markCodes: [`010${BARCODE}21qKkdi+S\u001d93U3g5`] }] }])
})

test('check 7: a return is posted only with a photo', async ({ company, openApp }) => {
  const { backOffice } = company
  const page = await openApp('agent', WITH_CAMERA)
  await openCard(page)
  await tap(page, 'Return')
  await tap(page, 'Add product')
  await page.getByRole('dialog').getByText('Milk', { exact: true }).click()
  await page.getByLabel('Reason', { exact: true }).selectOption('Expired')
  await tap(page, 'Post')
  await expect(shown(page, 'Add at least one photo of the goods').first()).toBeVisible()
  expect(await backOffice.waiting()).toEqual([])

  await goOffline(page)
  await tap(page, 'Camera')
  await tap(page, 'Take photo')
  await expectPicture(page, 'Photo 1')
  await tap(page, 'Post')
  await expect(shown(page, 'Return posted')).toBeVisible()
  await page.reload()
  await goOnline(page)
  await expect
    .poll(backOffice.waiting)
    .toMatchObject([{ reason: 'Expired', total: '95.00', flags: [] }])
  const [{ photoIds }] = await backOffice.waiting()
  const photo = await backOffice.exchange('GET', `photos/${photoIds[0]}`)
  expect(await sharp(photo.body).metadata()).toMatchObject({ format: 'jpeg', width: 640 })
})

test('check 8: a cash payment prints, and a reprint says so', async ({ company, openApp }) => {
  const page = await openApp('agent')
  await openSection(page, 'Printer')
  await tap(page, 'Find printers')
  await page.getByText('ESC/POS 58 mm').click()
  await tap(page, 'Print test receipt')
  const receipt = page.getByTestId('receipt')
  await expect(receipt).toContainText('Съешь ещё этих булок')
  await page.reload()

  await goOffline(page)
  await openCard(page)
  await tap(page, 'Payment')
  await page.getByLabel('Amount', { exact: true }).fill('50')
  await tap(page, 'Post')
  await tap(page, 'Print receipt')
  await expect(receipt).toContainText(/No\. +[\dA-F]{4}-[\dA-F]{4}.*Corner Shop.*PAID +50\.00 UZS/)
  await expect(receipt).not.toContainText('COPY')
  await tap(page, 'Close')
  await tap(page, 'Print a copy')
  await expect(receipt).toContainText('*** COPY ***')
  await goOnline(page)
  await expect
    .poll(() => company.agent.rows('payments'))
    .toMatchObject([{ amount: '50.00', receiptPrinted: true }])
})

test('an outlet report goes from its template to its review', async ({ company, openApp }) => {
  await markMilk(company)
  const admin = await openApp('admin', DESK)
  await openSection(admin, 'Survey templates')
  await tap(admin, 'New template')
  await admin.getByLabel('Template name').fill('Shelf check')
  const questions = {
    Remarks: 'Text',
    Freezer: 'Number',
    Tidy: 'Yes or no',
    Shelf: 'Photo',
    Stock: 'Stock count',
  }
  for (const [index, [text, label]] of Object.entries(questions).entries()) {
    if (index > 0) await tap(admin, 'Add question')
    await admin.getByLabel(`Question ${index + 1}`, { exact: true }).fill(text)
    await admin.getByLabel('Kind of answer').last().selectOption({ label })
    if (text === 'Tidy') await admin.getByText('Required').last().click()
  }
  await tap(admin, 'Save')
  await expect(shown(admin, '5 questions')).toBeVisible()

  const page = await openApp('agent', WITH_CAMERA)
  await openCard(page)
  await tap(page, 'Outlet report')
  await page.getByText('Shelf check').click()
  await tap(page, 'Post')
  await expect(shown(page, 'Answer this question')).toBeVisible()
  await page.getByLabel('Remarks').fill('A rival has a stand')
  await page.getByLabel('Freezer').fill('-18,5')
  await page.getByRole('radio', { name: 'No', exact: true }).click()
  const create = { width: 3000, height: 2000, channels: 3, background: 'teal' } as const
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Gallery')])
  await chooser.setFiles({
    name: 'shelf.png',
    mimeType: 'image/png',
    buffer: await sharp({ create }).png().toBuffer(),
  })
  await expectPicture(page, 'Photo 1')
  await tap(page, 'Scan')
  await expect(scanMessage(page)).toContainText('Milk: 1')
  await page.getByLabel('Code', { exact: true }).fill('4600000000008')
  await page.keyboard.press('Enter')
  await expect(scanMessage(page)).toContainText('No product has this code')
  await tap(page, 'Done')
  await tap(page, 'Post')
  await expect.poll(company.backOffice.waiting).toHaveLength(1)

  await admin.getByLabel('Question 2', { exact: true }).fill('Reworded')
  await tap(admin, 'Save')
  await expect.poll(() => company.admin.rows('surveyTemplates')).toMatchObject([{ edition: 2 }])

  const supervisor = await openApp('supervisor')
  await openSection(supervisor, 'Outlet reports')
  await shown(supervisor, /^Shelf check · /).click()
  for (const text of ['Freezer', '-18.5', 'No', /^1\spcs$/])
    await expect(shown(supervisor, text)).toBeVisible()
  await expectPicture(supervisor, 'Photo 1')
  await tap(supervisor, 'Mark as reviewed')
  await expect(shown(page, 'Reviewed')).toBeVisible()
})

test('a denied camera switches scanning and photos off', async ({ company, openApp }) => {
  await markMilk(company)
  const page = await openApp('agent', { permissions: ['notifications'] })
  const notice = shown(page, 'The camera is not allowed, so scanning and photos are off')
  await openSection(page, 'Catalogue')
  await button(page, /^Scan/).first().click()
  await expect(notice).toBeVisible()
  await expect(page.locator('video')).toHaveCount(0)
  await tap(page, 'Done')
  await openCard(page)
  await tap(page, 'Return')
  await expect(notice).toBeVisible()
  await expect(button(page, 'Camera')).toBeDisabled()
})

test('marked goods are returned in whole units, and a rejection stays in view', async ({
  company,
  openApp,
}) => {
  const { backOffice } = company
  await markMilk(company)
  const page = await openApp('agent', WITH_CAMERA)
  await openCard(page)
  await tap(page, 'Return')
  await tap(page, 'Add product')
  await page.getByRole('dialog').getByText('Milk', { exact: true }).click()
  const quantity = page.getByRole('textbox', { name: 'Milk', exact: true })
  await expect(quantity).toHaveAttribute('inputmode', 'numeric')
  await quantity.fill('2,5')
  await page.getByLabel('Reason', { exact: true }).selectOption('Expired')
  await tap(page, 'Camera')
  await tap(page, 'Take photo')
  await expectPicture(page, 'Photo 1')
  await tap(page, 'Post')
  await expect.poll(backOffice.waiting).toMatchObject([{ lines: [{ qty: 2 }] }])

  await backOffice.reject((await backOffice.waiting())[0], 'The photo is blurred')
  await tap(page, 'Edit and post again')
  await expect(shown(page, 'Rejected last time')).toBeVisible()
  await expect(shown(page, 'The photo is blurred')).toBeVisible()
  await tap(page, 'Post')
  await expect.poll(backOffice.waiting).toMatchObject([{ revision: 2 }])
})
