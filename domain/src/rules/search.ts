/** Folds what people type differently: letter case, `ё`, and the many apostrophes of Uzbek. */
export function foldForSearch(text: string): string {
  return text
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(/[`´ʻʼ‘’]/g, "'")
}

/** A row matches when its folded text holds every word, in any order. */
export function searchWords(typed: string): string[] {
  return foldForSearch(typed).split(/\s+/).filter(Boolean)
}

export function matcherOf(typed: string): (text: string) => boolean {
  const words = searchWords(typed)
  return (text) => words.every((word) => foldForSearch(text).includes(word))
}

export const digitsOf = (text: string) => text.replace(/\D/g, '')

/** The bare digits of a number that is written in groups, as phones are; else null. */
export function ungroupedDigits(text: string): string | null {
  if (!/^[\d\s+()-]+$/.test(text)) return null
  const digits = digitsOf(text)
  return digits.length >= 5 && digits !== text ? digits : null
}

function wordsIn(value: unknown): string {
  if (typeof value === 'object' && value !== null)
    return Object.values(value).map(wordsIn).join(' ')
  if (typeof value !== 'string') return ''
  const digits = ungroupedDigits(value)
  return digits ? `${value} ${digits}` : value
}

/** What a row is searched by, from its searched columns. It also sorts by the first of them. */
export function searchTextOf(values: readonly unknown[]): string {
  return foldForSearch(wordsIn(values))
}
