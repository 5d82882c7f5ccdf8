import { parseMoney, type Money } from '../rules/money'
import type { NotificationKind, NotificationParams } from './kinds'

export interface Voice {
  /** Looks a key of `NOTIFICATION_TEXTS` up in the reader's language. */
  translate(key: string, options?: { context?: string; replace: NotificationParams }): string
  money(amount: Money): string
  day(day: string): string
  month(month: string): string
}

export function wordNotification(
  { kind, params }: { kind: NotificationKind; params: NotificationParams },
  { translate, ...format }: Voice,
): { title: string; body: string } {
  const { count, document, number, amount, day, month, note, context } = params
  if (Number(count) > 1) {
    return { title: translate(`${kind}.summary`, { replace: params }), body: translate('openList') }
  }
  const replace = { ...params }
  if (document) replace.document = `${translate(`documentName.${document}`)} ${number}`.trim()
  if (amount) replace.amount = format.money(parseMoney(String(amount)) ?? 0)
  if (day) replace.day = format.day(String(day))
  if (month) replace.month = format.month(String(month))
  return {
    title: translate(`${kind}.title`, { replace, context: context?.toString() }),
    body: [translate(`${kind}.body`, { replace }), note].filter(Boolean).join('\n'),
  }
}
