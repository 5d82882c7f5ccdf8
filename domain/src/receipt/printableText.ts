import { BYTE_OF_CHARACTER } from './codePages'

/** Each replacement, with the characters that it stands in for. Capitals follow from these. */
const STAND_INS = {
  '"': '«»“”„″',
  "'": '‘’‚ʻʼ′´',
  '-': '‐‑‒–—−',
  '*': '•',
  '/': '⁄',
  x: '×',
  'руб.': '₽',
  тг: '₸',
  грн: '₴',
  сом: '\u20c0',
  EUR: '€',
  GBP: '£',
  AZN: '₼',
  GEL: '₾',
  AMD: '֏',
  TRY: '₺',
  а: 'ә',
  г: 'ғґ',
  к: 'қ',
  н: 'ң',
  о: 'ө',
  у: 'ұү',
  х: 'ҳһ',
  ч: 'ҷ',
  e: 'ə',
  i: 'іı',
  ss: 'ß',
}

const SUBSTITUTES = new Map(
  Object.entries(STAND_INS).flatMap(([standIn, originals]) =>
    [...originals].map((original) => [original, standIn] as const),
  ),
)

function substitute(character: string): string {
  if (BYTE_OF_CHARACTER.cp866.has(character)) return character
  if (/\s/.test(character)) return ' '
  const standIn =
    SUBSTITUTES.get(character) ?? SUBSTITUTES.get(character.toLowerCase())?.toUpperCase()
  if (standIn) return standIn
  if (/[\p{Cc}\p{Cf}\p{M}]/u.test(character)) return ''
  // Takes accents off letters, and spells out the likes of "…" and "½".
  const parts = character.normalize('NFKD')
  return parts === character ? '?' : [...parts].map(substitute).join('')
}

/** Text of which every character prints in one column, and none can command the printer. */
export function toPrintable(text: string): string {
  return [...text.normalize('NFC')].map(substitute).join('')
}
