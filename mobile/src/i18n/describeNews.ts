import type { Attachment } from '@sales/domain/entities/chat'
import type { Row } from '@sales/domain/entities/registry'
import { NOTIFICATION_KINDS } from '@sales/domain/notifications/kinds'
import { wordNotification } from '@sales/domain/notifications/wording'

import type { Format } from './format'
import { i18n, translateUnchecked } from './i18n'

/** A kind that only a newer server knows keeps the server's own words. */
export function describeNotification(notification: Row<'notifications'>, format: Format) {
  const { kind, title, body } = notification
  if (!NOTIFICATION_KINDS.includes(kind)) return { title, body }
  return wordNotification(notification, {
    ...format,
    translate: (key, options) => translateUnchecked(`inbox:worded.${key}`, options),
  })
}

/** A message in one line, for lists, quotes and banners. */
export function previewOf({ text, attachment }: { text: string; attachment: Attachment | null }) {
  const attached = attachment && i18n.t(`chat:attachment.${attachment.kind}`)
  return [attached, text].filter(Boolean).join(' · ')
}
