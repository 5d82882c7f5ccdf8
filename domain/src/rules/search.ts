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

function wordsIn(value: unknown): string {
  if (typeof value === 'object' && value !== null)
    return Object.values(value).map(wordsIn).join(' ')
  return typeof value === 'string' ? value : ''
}

/** What a row is searched by, from its searched columns. It also sorts by the first of them. */
export function searchTextOf(values: readonly unknown[]): string {
  return foldForSearch(wordsIn(values))
}
