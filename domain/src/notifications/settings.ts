import { alertSettingFields, type AlertSettings } from '../entities/chat'
import { completeRow } from '../tables/fields'
import type { MutableKind } from './kinds'

export const DEFAULT_ALERT_SETTINGS: AlertSettings = completeRow(alertSettingFields)

/** `HH:MM` in the organisation's zone. */
export function clockTimeIn(timeZone: string, moment: Date): string {
  const digits = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const
  return moment.toLocaleTimeString('en-GB', { timeZone, ...digits })
}

function isQuietAt({ quietFrom, quietTo }: AlertSettings, clockTime: string): boolean {
  if (!quietFrom || !quietTo) return false
  const [hasBegun, hasEnded] = [clockTime >= quietFrom, clockTime >= quietTo]
  return quietFrom <= quietTo ? hasBegun && !hasEnded : hasBegun || !hasEnded
}

/** Muting and quiet hours silence toasts, banners and nudges. The inbox still gets everything. */
export function mayDisturb(settings: AlertSettings, kind: MutableKind, clockTime: string): boolean {
  return !settings.mutedKinds.includes(kind) && !isQuietAt(settings, clockTime)
}
