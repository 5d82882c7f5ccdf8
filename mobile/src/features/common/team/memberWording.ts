import type { Concern } from '@sales/domain/rules/attention'
import { useTranslation } from 'react-i18next'

import { useFormat } from '../../../hooks/useFormat'
import type { MemberDay } from '../../../storage/queries/teamDay'
import type { Tone } from '../../../theme/palette'

export const CONCERN_TONES: Record<Concern, Tone> = {
  orphaned: 'error',
  silent: 'error',
  waiting: 'progress',
  notStarted: 'waiting',
  leftOpen: 'waiting',
  behindPlan: 'waiting',
}

export const isOnShift = ({ active, shift }: MemberDay) => active && !!shift && !shift.endedAt

export function useMemberWording(member: MemberDay) {
  const { t } = useTranslation('team')
  const format = useFormat()
  const { active, shift, contact, calls, concerns, planPercent } = member

  function shiftState() {
    if (!active) return t('shift.inactive')
    if (!shift) return t('shift.none')
    if (shift.endedAt) return t('shift.ended', { time: format.time(shift.endedAt) })
    const since = concerns.includes('leftOpen') ? format.dateTime : format.time
    return t('shift.open', { time: since(shift.startedAt) })
  }
  const lastContact = contact
    ? t('contact.last', { ago: format.ago(contact.lastContactAt) })
    : t('contact.never')

  return {
    shift: shiftState(),
    contact: contact?.unsent
      ? `${lastContact} · ${t('contact.unsent', { number: contact.unsent })}`
      : lastContact,
    callsLabel: t(member.delivers ? 'figures.stops' : 'figures.visits'),
    calls: t('figures.doneOf', calls),
    plan: planPercent === null ? '—' : format.percent(planPercent),
  }
}
