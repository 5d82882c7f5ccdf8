import { randomUUID } from 'node:crypto'
import type { NewRow } from '@sales/domain/entities/registry'
import {
  KIND_RULES,
  type Happening,
  type NotificationParams,
} from '@sales/domain/notifications/kinds'
import { linkTo, type Target } from '@sales/domain/notifications/links'
import { DEFAULT_ALERT_SETTINGS } from '@sales/domain/notifications/settings'
import { wordNotification } from '@sales/domain/notifications/wording'
import { can } from '@sales/domain/rules/access'
import type { OrgWriter } from '../../storage/orgWriter'
import { sha256 } from '../../storage/secrets'
import { voiceOf } from './voice'

export type Notice = Happening & {
  userId: string | null | undefined
  /** By default, the list of such things. */
  link?: Target
  /** It follows from the reader's own action, so it is filed as read. */
  expected?: boolean
}

/** More of one kind for one person, from one change, become a summary. */
const MOST_TOLD_SINGLY = 5

const changeIds = new WeakMap<OrgWriter, string>()

/** Transactions that give the same id, such as an import's slices, share their summaries. */
export function partOfBulkChange(org: OrgWriter, changeId: string) {
  changeIds.set(org, changeId)
}

export function changeIdOf(org: OrgWriter): string {
  const id = changeIds.get(org) ?? randomUUID()
  changeIds.set(org, id)
  return id
}

/** By the id that their summary would have. Nobody is told of what they did themselves. */
function groupNotices(org: OrgWriter, notices: readonly Notice[]) {
  const groups = new Map<string, { id: string; userId: string; members: [Notice, ...Notice[]] }>()
  for (const notice of notices) {
    const { userId, kind, expected } = notice
    if (!userId || (userId === org.actorId && !expected)) continue
    const key = `${userId} ${kind}`
    const group = groups.get(key)
    if (group) group.members.push(notice)
    else groups.set(key, { id: sha256(`${changeIdOf(org)} ${key}`), userId, members: [notice] })
  }
  return [...groups.values()]
}

/** Files notifications in the transaction of their cause. Pass all of one change's in one call. */
export async function notify(org: OrgWriter, notices: Notice | readonly Notice[]) {
  const groups = groupNotices(org, [notices].flat())
  if (groups.length === 0) return
  const userIds = groups.map(({ userId }) => userId)
  const users = await org.findMany('users', userIds)
  const settings = await org.findMany('alertSettings', userIds)
  const summaries = await org.findMany(
    'notifications',
    groups.map(({ id }) => id),
  )

  const rows = groups.flatMap(({ id, userId, members }): NewRow<'notifications'>[] => {
    const [first] = members
    const { kind } = first
    const { to, bulk, list } = KIND_RULES[kind]
    const user = users.get(userId)
    // A row may still name someone whose new role no longer lets them see it.
    if (!user?.active || !to.some((ability) => can(user.role, ability))) return []
    const { language } = settings.get(userId) ?? DEFAULT_ALERT_SETTINGS
    const voice = voiceOf(language, org.organisation.currency)
    const row = (params: NotificationParams, link: Target = { kind: 'list', id: list }) => ({
      ...{ userId, kind, params, link: linkTo(link), createdAt: org.now },
      ...wordNotification({ kind, params }, voice),
    })

    if (!bulk && members.length <= MOST_TOLD_SINGLY) {
      return members.map(({ params, link, expected }) => ({
        ...row(params, link),
        id: randomUUID(),
        readAt: expected ? org.now : null,
      }))
    }
    const earlier = summaries.get(id)
    if (bulk && !('count' in first.params)) return earlier ? [] : [{ ...row(first.params), id }]
    const count = Number(earlier?.params.count ?? 0) + members.length
    return [{ ...(count > 1 ? row({ count }) : row(first.params, first.link)), id }]
  })
  await org.patch('notifications', rows, summaries)
}

export async function notifyAdmins(
  org: OrgWriter,
  happening: Happening<'device_refused' | 'sign_in_locked' | 'exchange_stalled'>,
) {
  const members = await org.db
    .selectFrom('users')
    .select(['id', 'role'])
    .where('orgId', '=', org.orgId)
    .execute()
  const admins = members.filter(({ role }) => can(role, 'administer'))
  await notify(
    org,
    admins.map(({ id }) => ({ ...happening, userId: id })),
  )
}
