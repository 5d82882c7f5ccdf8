import { expect, test } from 'vitest'

import { namespaces } from '../../../src/i18n/namespaces'

/** Each text's placeholders but `count`, which a plural form may word without the number. */
function placeholdersByKey(texts, path = '') {
  return Object.entries(texts).flatMap(([key, text]) => {
    if (typeof text !== 'string') return placeholdersByKey(text, `${path}${key}.`)
    const names = [...text.matchAll(/{{\s*(\w+)/g)]
      .map(([, name]) => name)
      .filter((name) => name !== 'count')
    return `${path}${key.replace(/_(one|few|many|other)$/, '')}: ${[...new Set(names)].sort()}`
  })
}

test.each(Object.entries(namespaces))(
  '%s has the same placeholders in both languages',
  (_, { en, ru }) => {
    expect(new Set(placeholdersByKey(ru))).toEqual(new Set(placeholdersByKey(en)))
  },
)
