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
