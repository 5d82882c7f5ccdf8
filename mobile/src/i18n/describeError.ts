import { Refusal } from '@sales/domain/protocol/refusal'

import { Unreachable } from '../services/api/unreachable'
import { i18n } from './i18n'
import { namespaces } from './namespaces'

/** A code's text is at `refusal.<code>` in the namespace of whichever feature it belongs to. */
export function describeCode(code: string, values?: Record<string, unknown>): string | null {
  const key = Object.keys(namespaces)
    .map((namespace) => `${namespace}:refusal.${code}`)
    .find((candidate) => i18n.exists(candidate))
  return key ? i18n.t(key, { replace: values, defaultValue: code }) : null
}

/** Any failure in the reader's language, or else in the server's own words. */
export function describeError(error: unknown): string {
  if (error instanceof Unreachable) return i18n.t('errors:unreachable')
  if (!(error instanceof Refusal)) return i18n.t('errors:unexpected')
  const { code, message, details } = error
  return describeCode(String(details?.reason), details) ?? describeCode(code, details) ?? message
}
