import { parseTypedMoney, parseTypedNumber } from '@sales/domain/rules/money'
import type { TermsProblem } from '@sales/domain/rules/terms'
import { z } from 'zod'

import { i18n } from '../../../i18n/i18n'

const t = i18n.getFixedT(null, ['customers', 'errors'])

/** Empty is null. The sign is read too, so that the field's own rule can say what is wrong. */
const typed = (parse: (text: string) => number | null) =>
  z.string().transform((text, context) => {
    const [, minus, size = ''] = /^([-−]?)(.*)$/s.exec(text.trim()) ?? []
    if (!minus && size === '') return null
    const value = parse(size)
    if (value === null) context.addIssue({ code: 'custom', message: t('errors:notANumber') })
    return minus && value ? -value : value
  })

export const typedMoney = typed(parseTypedMoney)
export const typedNumber = typed(parseTypedNumber)

function describe(issue: z.core.$ZodIssue): string {
  if (issue.code === 'too_small' && issue.origin === 'number') return t('problem.negative')
  if (issue.code === 'too_big') {
    return t(issue.origin === 'string' ? 'problem.tooLong' : 'problem.range', {
      max: issue.maximum,
    })
  }
  return issue.code === 'invalid_type' && issue.expected === 'int'
    ? t('problem.whole')
    : t('errors:required')
}

/** Holds a form's row to the very schema and rule that the server will, and words each fault. */
export function checkedBy<Checked extends object>(
  body: z.ZodType<object>,
  findProblem?: (row: Checked) => { field: string; code: TermsProblem['code'] } | null,
) {
  return (row: Checked, context: z.RefinementCtx) => {
    const report = (path: PropertyKey[], message: string) =>
      context.addIssue({ code: 'custom', path, message })
    for (const issue of z.safeEncode(body, row).error?.issues ?? [])
      report(issue.path, describe(issue))
    const problem = findProblem?.(row)
    if (problem) report([problem.field], t(`problem.${problem.code}`))
  }
}
