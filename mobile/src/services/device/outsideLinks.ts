import type { Position } from '@sales/domain/rules/tracking'

export type Place = { name?: string | null; address?: string | null; geo?: Position | null }
export type MapsApp = 'android' | 'apple'

/** Dials the first number in the text. Extensions and service codes (`*`, `#`) are left out. */
export function toDialLink(phone: string): string | null {
  const runs = phone.match(/\+?\d[\d\s().\u2010-\u2015-]*/g) ?? []
  const number = runs.map((run) => run.replace(/[^+\d]/g, '')).find((digits) => digits.length >= 3)
  return number ? `tel:${number}` : null
}

// A geo: link's label sits in brackets, and half of a surrogate pair makes encodeURIComponent throw.
const encode = (text: string) => encodeURIComponent(text.replace(/[()\p{Cs}]/gu, ' ').trim())

/** The position where there is one, since an address may be found in the wrong town. */
export function toMapsLink({ name, address, geo }: Place, app: MapsApp): string | null {
  if (geo) {
    const point = `${geo.lat},${geo.lon}`
    const label = encode(name ?? address ?? '')
    if (app === 'apple') return `maps://?ll=${point}&q=${label || point}`
    return `geo:${point}?q=${point}${label && `(${label})`}`
  }
  const query = encode(address ?? '')
  if (!query) return null
  return app === 'apple' ? `maps://?q=${query}` : `geo:0,0?q=${query}`
}
