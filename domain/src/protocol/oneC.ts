import { z } from 'zod'
import { readServerAddress } from '../rules/serverAddress'
import { organisationSettings } from './session'
import { textValue } from './values'

export const PRICE_REGISTERS = ['ЦеныНоменклатуры25', 'ЦеныНоменклатуры'] as const
export const PULL_MINUTES = [5, 15, 60] as const

const SERVICE_PATH = '/odata/standard.odata'

/** The OData root of a base, from its address as it is typed or copied out of a browser. */
export function serviceUrlOf(address: string): string | null {
  const typed = /^[a-z]+:\/\//i.test(address) ? address : `https://${address}`
  const [, origin, path = ''] = /^(https?:\/\/[^/?#@\s]+)(\/[^?#\s]*)?$/i.exec(typed) ?? []
  if (!origin || 'problem' in readServerAddress(origin.replace(/^http:/i, 'https:'))) return null
  const base = path.replace(/\/(odata(\/standard\.odata.*|\/)?|(ru|en)(_[A-Z]{2})?\/?)?$/, '')
  return origin.toLowerCase() + base + SERVICE_PATH
}

/** Plain HTTP to anywhere but this very machine. */
export function isUnencrypted(address: string): boolean {
  const origin = /^http:\/\/[^/]+/i.exec(address.trim())?.[0]
  return origin !== undefined && 'problem' in readServerAddress(origin)
}

const accessFields = z.object({
  address: textValue(500)
    .trim()
    .refine((address) => serviceUrlOf(address) !== null, 'Expected such as https://host/trade'),
  // Basic authentication ends the user's name at the first colon.
  user: textValue(200)
    .trim()
    .regex(/^[^:]+$/, 'Expected a name with no colon'),
  /** Left out or empty, the stored one is used, for the stored address and user only. */
  password: textValue(200).nullish(),
  allowPlainHttp: z.boolean().default(false),
  priceRegister: z.enum(PRICE_REGISTERS).default(PRICE_REGISTERS[0]),
})

const isSafe = ({ address, allowPlainHttp }: { address: string; allowPlainHttp: boolean }) =>
  allowPlainHttp || !isUnencrypted(address)
const UNSAFE = { path: ['address'], message: 'Use https, or allow plain HTTP' }

export const oneCAccess = accessFields.refine(isSafe, UNSAFE)
export type OneCAccess = z.output<typeof oneCAccess>

/** What 1C needs on a document and the app does not know, as keys of its catalogues. */
const defaults = {
  company: z.guid(),
  warehouse: z.guid(),
  currency: z.guid(),
  agreement: z.guid(),
  cashDesk: z.guid(),
  cardTerminal: z.guid().nullable().default(null),
  bankAccount: z.guid().nullable().default(null),
}
export type OneCDefault = keyof typeof defaults
export const ONE_C_DEFAULTS = Object.keys(defaults) as OneCDefault[]

const setupFields = accessFields.extend({
  ...defaults,
  timeZone: organisationSettings.shape.timeZone,
  pullMinutes: z.literal(PULL_MINUTES).default(15),
  /** In 1C that figure is only a ceiling on manual discounts, so using it is a choice. */
  discountFromAgreement: z.boolean().default(false),
})

export const oneCSetup = setupFields.refine(isSafe, UNSAFE)
export type OneCSetup = z.output<typeof oneCSetup>

export const oneCSettings = setupFields.omit({ password: true })
export type OneCSettings = z.output<typeof oneCSettings>

export const oneCState = z.object({
  settings: oneCSettings.nullable(),
  pulledAt: z.string().nullable(),
  problem: z.string().nullable(),
})
export type OneCState = z.output<typeof oneCState>

export const oneCReport = z.object({
  passed: z.array(z.string()),
  /** With no `fields`, the whole set is not published. */
  missing: z.array(z.object({ set: z.string(), fields: z.array(z.string()) })),
  choices: z.record(
    z.enum(ONE_C_DEFAULTS),
    z.array(z.object({ value: z.string(), label: z.string() })),
  ),
})
export type OneCReport = z.output<typeof oneCReport>
