import type { AuditEntry, AuditPage } from '@sales/domain/protocol/admin'
import { parseMoney } from '@sales/domain/rules/money'

import type { Format } from '../../../i18n/format'
import { i18n } from '../../../i18n/i18n'

const SHOWN_PER_LIST = 5

/** They mean nothing to a reader, or repeat the entry's heading. */
const HIDDEN = 'id orgId version source edition reviewedAt paymentId agentId unchanged'.split(' ')
/** They say what was decided on, so they show even where they did not change. */
const SUBJECT = 'name type amount month kind refId customerId number productId groupId'.split(' ')
const MONEY =
  'amount price creditLimit debt targetAmount onHand received difference writtenOff'.split(' ')

/** Where the texts of a field's values are, tried in turn. */
const VALUE_TEXTS: Partial<Record<string, string[]>> = {
  role: ['common:role'],
  status: ['common:status', 'chat:credit.status'],
  type: ['common:documentType'],
  backOffice: ['admin:organisation.backOffice'],
  kind: ['imports:kind', 'admin:audit.target', 'reports:kind'],
}

const labelOf = (field: string) => i18n.t(`admin:field.${field}`, { defaultValue: field })

function wordValue(field: string, value: unknown, names: Map<string, string>, format: Format) {
  function word(key: string, part: unknown): string {
    if (part === null || part === '') return '—'
    if (typeof part === 'boolean') return i18n.t(part ? 'common:yes' : 'common:no')
    if (Array.isArray(part)) {
      // Any question of a survey may be the one that changed.
      const most = key === 'questions' || key === 'visitDays' ? part.length : SHOWN_PER_LIST
      const shown = part.slice(0, most).map((item) => word(key, item))
      const more = part.length > most ? ` +${part.length - most}` : ''
      return shown.join(key === 'questions' ? '\n' : ', ') + more || '—'
    }
    if (key === 'questions') {
      const { text, kind, required } = Object(part)
      return `${text} (${word('kind', kind)}${required ? `, ${i18n.t('reports:required')}` : ''})`
    }
    if (typeof part === 'object') return Object.values(part).join(' ')
    const text = String(part)
    const money = MONEY.includes(key) ? parseMoney(text) : null
    if (money !== null) return format.money(money)
    if (key === 'validFrom' || key === 'validTo') return format.day(text)
    if (key === 'month') return format.month(text)
    if (key === 'visitDays') return format.weekday(Number(part))
    if (typeof part === 'number') return format.quantity(part)
    const keys = VALUE_TEXTS[key]?.map((group) => `${group}.${text}`)
    return keys ? i18n.t(keys, { defaultValue: text }) : (names.get(text) ?? text)
  }
  return word(field, value)
}

/** An entry in the reader's language: what was done, and a line for each field that tells of it. */
export function describeAudit(entry: AuditEntry, named: AuditPage['names'], format: Format) {
  const { action, subjectId, before, after } = entry
  const names = new Map(Object.entries(named))
  const subject = names.get(subjectId)
  const done = i18n.t(`admin:audit.action.${action.replace('.', '_')}`, { defaultValue: action })

  const lines = Object.keys({ ...before, ...after }).flatMap((field) => {
    const [from, to] = [before, after].map((state) =>
      wordValue(field, state?.[field] ?? null, names, format),
    )
    const isChanged =
      JSON.stringify(before?.[field] ?? null) !== JSON.stringify(after?.[field] ?? null)
    const tellsSubject = SUBJECT.includes(field) && to !== '—' && to !== subject
    if (HIDDEN.includes(field) || !(isChanged || tellsSubject)) return []
    const value = !after ? from : !isChanged || from === '—' ? to : `${from} → ${to}`
    return value === '—' ? [] : [{ label: labelOf(field), value }]
  })
  return { title: subject ? `${done}: ${subject}` : done, lines }
}
