import { randomUUID } from 'node:crypto'

import { threadOf } from '../server/test/setup/sockets'
import { button, draftOrder, openCard, shown } from './fixtures/ordering'
import { expect, goOffline, goOnline, ok, openSection, test } from './fixtures/test'

const field = (page) => page.getByRole('textbox', { name: 'Message', exact: true })
const bubble = (page, text) => page.getByTestId('message').filter({ hasText: text, visible: true })
const tick = (page, text, name) => bubble(page, text).getByRole('img', { name, exact: true })

async function say(page, text) {
  await field(page).fill(text)
  await button(page, 'Send').click()
}

async function openAgentThread(manager) {
  await openSection(manager, 'Chat')
  await manager.getByTestId('thread').filter({ hasText: 'agent' }).click()
}

test('live chat with read ticks, typing, an offline queue and a card', async ({
  company: _,
  openApp,
}) => {
  const [agent, manager] = [await openApp('agent'), await openApp('supervisor')]
  await openSection(agent, 'Chat')
  await say(agent, '<b>Good morning</b>')
  await expect(tick(agent, '<b>Good morning</b>', 'Sent')).toBeVisible()
  await expect(manager.getByRole('tab', { name: 'Chat (1)' })).toBeVisible()
  await openAgentThread(manager)
  await expect(shown(manager, 'Unread messages')).toBeVisible()
  await expect(tick(agent, 'Good morning', 'Read')).toBeVisible()

  await field(manager).fill('Morning')
  await expect(agent.getByTestId('presence')).toHaveText('Typing…')
  await button(manager, 'Send').click()
  await expect(tick(manager, /^Morning/, 'Read')).toBeVisible()

  await goOffline(agent)
  await say(agent, 'From the cellar')
  await expect(tick(agent, 'From the cellar', 'Waiting to be sent')).toBeVisible()
  await field(agent).fill('Half written')
  // Another screen's data comes from the same database, after the draft is saved.
  await openSection(agent, 'Customers')
  await expect(agent.getByTestId('customer')).toBeVisible()
  await agent.reload()
  await openSection(agent, 'Chat')
  await expect(field(agent)).toHaveValue('Half written')
  await goOnline(agent)
  await expect(bubble(manager, 'From the cellar')).toHaveCount(1)

  await openCard(agent)
  await button(agent, 'Ask manager').click()
  await say(agent, 'About this one')
  await bubble(manager, 'About this one')
    .getByRole('button', { name: /Corner Shop/ })
    .click()
  await expect(manager.getByTestId('customer-card')).toContainText('Corner Shop')
})

test('a thread opens where its unread messages begin', async ({ company, openApp }) => {
  const { agent, orgId } = company
  const threadId = await threadOf(agent)
  const write = (text, sender = agent) =>
    sender.post('/chat/messages', { id: randomUUID(), orgId, threadId, text }).then(ok)
  for (let number = 1; number <= 130; number++) await write(`Message ${number}.`)
  ok(await company.supervisor.post('/chat/read', { orgId, threadId, upToSeq: 10 }))

  const manager = await openApp('supervisor')
  await openAgentThread(manager)
  await expect(shown(manager, 'Unread messages')).toBeInViewport()
  await expect(bubble(manager, 'Message 11.')).toBeInViewport()
  await button(manager, 'To the latest messages').click()
  await expect(bubble(manager, 'Message 130.')).toBeInViewport()

  // An agent's thread is a tab, which stays mounted while they are elsewhere.
  const phone = await openApp('agent')
  await openSection(phone, 'Chat')
  await expect(bubble(phone, 'Message 130.')).toBeInViewport()
  await openSection(phone, 'Home')
  for (let number = 1; number <= 20; number++) await write(`Answer ${number}.`, company.supervisor)
  await phone.getByRole('tab', { name: 'Chat (20)' }).click()
  await expect(shown(phone, 'Unread messages')).toBeInViewport()
  await expect(bubble(phone, 'Answer 20.')).not.toBeInViewport()
})

test('an announcement shows who has read it', async ({ company: _, openApp }) => {
  const [agent, manager] = [await openApp('agent'), await openApp('supervisor')]
  await openSection(manager, 'Chat')
  await button(manager, 'Announcements').click()
  await manager.getByRole('textbox', { name: 'Announcement' }).fill('Meeting at nine')
  await button(manager, 'Send to 2 people').click()
  await expect(manager.getByTestId('announcement')).toContainText('Read by 0 of 2')
  await openSection(agent, 'Chat')
  await expect(bubble(agent, 'Meeting at nine')).toBeVisible()
  await expect(manager.getByTestId('announcement')).toContainText('Read by 1 of 2')
})

test('an announcement goes only to those who were found and ticked', async ({
  company,
  openApp,
}) => {
  const { agent, forwarder, supervisor } = company
  for (let number = 1; number <= 8; number++)
    await company.addUser(`colleague${number}`, 'agent', { supervisorId: supervisor.id })
  const page = await openApp('supervisor')
  await openSection(page, 'Chat')
  await button(page, 'Announcements').click()
  await page.getByRole('textbox', { name: 'Announcement' }).fill('Wash the van')
  await page.getByRole('switch', { name: 'To the whole team' }).click()
  const sheet = page.getByRole('dialog')
  for (const typed of ['FORW', 'league8']) {
    await sheet.getByRole('searchbox').fill(typed)
    await expect(sheet.getByRole('checkbox')).toHaveCount(1)
    await sheet.getByRole('checkbox').click()
  }
  await button(sheet, 'Done').click()
  await expect(page.getByText('colleague8, forwarder')).toBeVisible()
  await button(page, 'Send to 2 people').click()
  await expect.poll(() => forwarder.rows('messages')).toMatchObject([{ text: 'Wash the van' }])
  expect(await agent.rows('messages')).toEqual([])
})

test('blocked, asked, approved, posted from a notification, accepted', async ({
  company,
  openApp,
}) => {
  const [agent, manager] = [await openApp('agent'), await openApp('supervisor')]
  await draftOrder(agent, { Milk: 12 })
  await button(agent, 'Post').click()
  await agent.getByLabel('Note for the manager').fill('Pays on Friday')
  await button(agent, 'Ask manager').click()
  await expect(shown(agent, 'Awaiting a decision')).toBeVisible()

  await openAgentThread(manager)
  await expect(bubble(manager, 'Pays on Friday')).toContainText(/Over the limit\s*140\.00/)
  await manager.getByLabel('Note for the agent').fill('This once')
  await button(manager, 'Approve').click()
  await expect(shown(agent, 'Credit approved').first()).toBeVisible()

  await agent.reload()
  await openSection(agent, 'Notifications')
  await agent.getByTestId('notification').filter({ hasText: 'This once' }).click()
  await button(agent, 'Post order').click()
  await expect.poll(company.backOffice.waiting).toHaveLength(1)
  await company.backOffice.accept((await company.backOffice.waiting())[0])
  await expect(agent.getByTestId('credit-request')).toContainText('Accepted')
})

test('a long thread opens at its end and pages back in place; search, reply and a photo', async ({
  company,
  openApp,
}) => {
  const { supervisor, orgId } = company
  const { id: threadId } = (await company.agent.rows('threads'))[0]
  for (let number = 1; number <= 120; number++) {
    ok(
      await supervisor.post('/chat/messages', {
        orgId,
        threadId,
        id: `m${number}`,
        text: `Note ${number}.`,
      }),
    )
  }
  ok(await company.agent.post('/chat/read', { orgId, threadId, upToSeq: 120 }))
  const agent = await openApp('agent')
  await openSection(agent, 'Chat')
  await expect(bubble(agent, 'Note 120.')).toBeInViewport()
  await expect(bubble(agent, 'Note 70.')).toHaveCount(0)
  await bubble(agent, 'Note 71.').scrollIntoViewIfNeeded()
  await expect(bubble(agent, 'Note 70.')).toHaveCount(1)
  await expect(bubble(agent, 'Note 71.')).toBeInViewport()

  await button(agent, 'Search messages').click()
  await agent.getByPlaceholder('A word from the message').fill('note 101')
  await agent.getByRole('button', { name: /^Note 101\. supervisor/ }).click()
  await expect(bubble(agent, 'Note 101.')).toBeInViewport()
  await bubble(agent, 'Note 101.').getByRole('button').click()
  await button(agent, 'Reply').click()
  await field(agent).fill('Here it is')
  await button(agent, 'Attach').click()
  const choosing = agent.waitForEvent('filechooser')
  await button(agent, 'Gallery').click()
  await (await choosing).setFiles('mobile/assets/icon.png')
  await button(agent, 'Send photo').click()
  await expect(tick(agent, 'Here it is', 'Sent')).toBeInViewport()

  const manager = await openApp('supervisor')
  await openAgentThread(manager)
  await expect(bubble(manager, 'Here it is')).toContainText('Note 101.')
  await expect
    .poll(() =>
      bubble(manager, 'Here it is')
        .locator('img')
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0)
})
