import { moneyToWire } from '@sales/domain/rules/money'

import { i18n, type Language } from './i18n'

export type Region = { currency: string; timeZone: string }

const locales = { en: 'en-GB', ru: 'ru-RU' } as const
const decimalMarks = { en: '.', ru: ',' } as const
const currencySigns: Record<string, string> = {
  USD: '$',
  EUR: '€',
  GBP: '£',
  RUB: '₽',
  KZT: '₸',
  UAH: '₴',
}
const NO_BREAK_SPACE = '\u00A0'
const MINUTE = 60_000

function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

function createFormat(language: Language, { currency, timeZone }: Region) {
  const locale = locales[language]
  const t = i18n.getFixedT(language, 'common')
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 })

  // Building an Intl formatter is slow on Hermes, so each is made once, on first use.
  function dateFormat(options: Intl.DateTimeFormatOptions) {
    let formatter: Intl.DateTimeFormat | undefined
    return (moment: string | number) => {
      formatter ??= new Intl.DateTimeFormat(locale, options)
      return formatter.format(new Date(moment)).replace(/\sг\.$/, '')
    }
  }
  // A calendar day belongs to no zone: it is read as UTC and shown as UTC.
  const dayFormat = (options: Intl.DateTimeFormatOptions) =>
    dateFormat({ ...options, timeZone: 'UTC' })

  const dayMonth = { day: 'numeric', month: 'short' } as const
  const time = dateFormat({ timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' })
  const date = dateFormat({ timeZone, ...dayMonth, year: 'numeric' })
  const longDay = dayFormat({ weekday: 'long', day: 'numeric', month: 'long' })
  const monthAndYear = dayFormat({ month: 'long', year: 'numeric' })
  const shortMonth = dayFormat({ month: 'short' })
  const weekdays = { long: dayFormat({ weekday: 'long' }), short: dayFormat({ weekday: 'short' }) }

  /** Hundredths without the currency. Whole units and hundredths part as integers, so no digit is lost. */
  function amount(hundredths: number): string {
    const size = Math.abs(hundredths)
    const fraction = size % 100
    const units = numbers.format((size - fraction) / 100)
    return `${hundredths < 0 ? '−' : ''}${units}${decimalMarks[language]}${String(fraction).padStart(2, '0')}`
  }

  function money(hundredths: number): string {
    const sign = currencySigns[currency]
    if (sign && language === 'en') return amount(hundredths).replace(/\d/, (digit) => sign + digit)
    return currency ? amount(hundredths) + NO_BREAK_SPACE + (sign ?? currency) : amount(hundredths)
  }

  function ago(moment: string, now: number = Date.now()): string {
    const minutes = Math.floor((now - Date.parse(moment)) / MINUTE)
    const hours = Math.floor(minutes / 60)
    if (minutes < 1) return t('ago.now')
    if (hours < 1) return t('ago.minutes', { count: minutes })
    if (hours < 24) return t('ago.hours', { count: hours })
    return t('ago.days', { count: Math.floor(hours / 24) })
  }

  return {
    currency,
    currencySign: currencySigns[currency] ?? currency,
    money,
    amount,
    quantity: (quantity: number, unit?: string | null) =>
      numbers.format(quantity) + (unit ? NO_BREAK_SPACE + unit : ''),
    /** A number as a field shows it: ungrouped, with the language's decimal mark. */
    editable: (value: number) => String(value).replace('.', decimalMarks[language]),
    editableAmount: (hundredths: number) =>
      moneyToWire(hundredths).replace('.', decimalMarks[language]),
    /** 7.5 is "7.5%". */
    percent: (percent: number) => `${numbers.format(percent)}%`,
    day: dayFormat({ ...dayMonth, year: 'numeric' }),
    shortDay: dayFormat(dayMonth),
    longDay: (day: string) => capitalised(longDay(day)),
    time,
    date,
    dateTime: (moment: string) => `${date(moment)}, ${time(moment)}`,
    ago,
    /** 1 is Monday and 7 is Sunday, as were the first days of 2024. */
    weekday: (weekday: number, length: 'long' | 'short' = 'short') =>
      capitalised(weekdays[length](Date.UTC(2024, 0, weekday))),
    month: (month: string) => capitalised(monthAndYear(`${month}-01`)),
    shortMonth: (month: string) => capitalised(shortMonth(`${month}-01`)),
  }
}

export type Format = ReturnType<typeof createFormat>

const formats = new Map<string, Format>()

/** One formatter serves every row of a list. */
export function formatFor(language: Language, region: Region): Format {
  const key = `${language} ${region.currency} ${region.timeZone}`
  const format = formats.get(key) ?? createFormat(language, region)
  formats.set(key, format)
  return format
}
