import { DAY_MS } from '@sales/domain/rules/calendar'
import { appLink, readInviteLink } from '@sales/domain/rules/invite'
import { expect, test, vi } from 'vitest'
import { startCompany } from '../../setup/company'
import { ok } from '../../setup/people'
import { askForCode, startSecondServer } from '../../setup/signingIn'

async function startWithNewcomer(name = 'Newcomer') {
  const { installation, admin, addUser } = await startCompany()
  const id = await addUser('new', 'agent', { name, messengerChatId: null })
  async function invite() {
    const made = ok(await admin.post(`/admin/users/${id}/invite`))
    return { ...made, token: new URL(made.telegramUrl).searchParams.get('start') }
  }
  const repliesTo = (chatId) =>
    installation.messenger.sent.filter((sent) => sent.chatId === String(chatId))
  async function pressStart(chatId, token) {
    installation.messenger.receive(chatId, `/start ${token}`)
    await vi.waitFor(() => expect(repliesTo(chatId)).not.toEqual([]), 15_000)
    return repliesTo(chatId)[0].text
  }
  return { installation, admin, id, invite, pressStart, repliesTo }
}

test('an invite carries the address and links one chat', async () => {
  const { installation, invite, pressStart } = await startWithNewcomer()
  expect((await askForCode(installation, 'new')).code).toBe('messenger_not_linked')
  const { link, token } = await invite()
  expect(readInviteLink(appLink(link))).toEqual({ address: installation.url, token })
  expect(ok(await installation.request('GET', `/auth/invites/${token}`)).login).toBe('new')

  expect(await pressStart(71, token)).toContain('Linked')
  expect(await pressStart(72, token)).toContain('has been used')
  ok(await askForCode(installation, 'new'))
  expect(installation.messenger.sent.at(-1).chatId).toBe('71')
  expect((await installation.request('GET', `/auth/invites/${token}`)).status).toBe(404)
})

test('a newer invite, a week or a deactivation voids an invite', async () => {
  const { installation, admin, id, invite, pressStart } = await startWithNewcomer()
  const [replaced, old] = [await invite(), await invite()]
  expect(await pressStart(71, replaced.token)).toContain('has been used')
  installation.advanceClock(7 * DAY_MS)
  expect(await pressStart(72, old.token)).toContain('has been used')
  const { token } = await invite()
  ok(await admin.patch(`/admin/users/${id}`, { active: false }))
  expect(await pressStart(73, token)).toContain('has been used')
  expect((await admin.post(`/admin/users/${id}/invite`)).code).toBe('user_inactive')
})

test("the invite's page shows a name as text", async () => {
  const { invite } = await startWithNewcomer('<i>Ali</i>')
  const { link, telegramUrl } = await invite()
  const page = await (await fetch(link)).text()
  expect(page).toContain(`href="${telegramUrl}"`)
  expect(page).toContain('&#60;i&#62;Ali')
})

test('of two servers one polls, and the other takes over when it stops', async () => {
  const { installation, invite, pressStart, repliesTo } = await startWithNewcomer()
  const other = await startSecondServer(installation)
  const polls = vi.spyOn(other.context.messenger.bot, 'getUpdates')
  try {
    const { token } = await invite()
    await pressStart(70, 'unknown')
    expect(polls).not.toHaveBeenCalled()
    await installation.restart(async () => expect(await pressStart(71, token)).toContain('Linked'))
    expect(polls).toHaveBeenCalled()
    expect(repliesTo(71)).toHaveLength(1)
  } finally {
    await other.stop()
  }
}, 30_000)

test('with Telegram gone, the server starts, serves, invites and stops', async () => {
  const { installation, admin, id } = await startWithNewcomer()
  installation.messenger.stop()
  await installation.restart()
  expect(ok(await admin.post(`/admin/users/${id}/invite`))).toMatchObject({ telegramUrl: null })
})
