import { targetOf, type Target } from '@sales/domain/notifications/links'

import { goTo } from '../../../navigation/navigator'
import { markNotificationsRead } from '../../../storage/commands/inbox'
import { findNotification } from '../../../storage/queries/inbox'
import type { Workspace } from '../../../storage/workspace'

export function openTarget(target: Target) {
  const { id } = target
  if (target.kind === 'list') goTo(target.id)
  if (target.kind === 'document') goTo('Document', { type: target.type, id })
  if (target.kind === 'customer') goTo('Customer', { id })
  if (target.kind === 'product') goTo('Product', { id })
  if (target.kind === 'credit') goTo('CreditRequest', { id })
  if (target.kind === 'thread') goTo('Thread', { id })
}

const INBOX: Target = { kind: 'list', id: 'Inbox' }

/** A link to a notification marks it read and leads on to its subject. */
export async function openLink(workspace: Workspace, link: string) {
  const target = targetOf(link) ?? INBOX
  if (target.kind !== 'notification') return openTarget(target)
  await markNotificationsRead(workspace, target.id)
  openTarget(targetOf((await findNotification(workspace, target.id))?.link ?? '') ?? INBOX)
}
