import { z } from 'zod'
import { ROLES } from '../rules/access'
import { isTimeZone } from '../rules/calendar'
import { idValue, nameValue, textValue } from './values'

const loginValue = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[\p{L}\p{N}._@+-]{1,100}$/u, 'A login has letters, digits and . _ @ + - only')
export const passwordValue = textValue(200).min(8, 'A password has at least 8 characters')

export const loginBody = z.object({
  login: textValue(100).trim().toLowerCase().min(1),
  password: textValue(200).min(1),
})
export const loginReply = z.object({ pendingToken: z.string() })

export const codeBody = z.object({
  pendingToken: textValue(200),
  code: textValue(20).trim(),
  deviceId: textValue(200).min(1),
  deviceName: textValue(200).nullish(),
})

export const refreshBody = z.object({ refreshToken: textValue(500) })
/** The reason of a refused refresh, where the session may have been lost with other data. */
export const SERVER_RESTORED = 'server_restored'

export const tokenPair = z.object({ accessToken: z.string(), refreshToken: z.string() })
export type TokenPair = z.output<typeof tokenPair>

export const sessionUser = z.object({
  id: z.string(),
  login: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
})
export type SessionUser = z.output<typeof sessionUser>

export const organisationSettings = z.object({
  name: nameValue(200),
  timeZone: textValue(100).refine(isTimeZone, 'Expected a time zone such as Asia/Tashkent'),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Expected a three-letter currency code such as UZS'),
  backOffice: z.enum(['external', 'none']),
  cashFreesCredit: z.boolean(),
})

export type OrganisationSettings = z.output<typeof organisationSettings>

export const organisation = organisationSettings.extend({
  id: z.string(),
  timeZone: z.string(),
  subscriptionActive: z.boolean(),
})
export type Organisation = z.output<typeof organisation>

export const profile = z.object({
  user: sessionUser.extend({ orgIds: z.array(z.string()), supervisorId: z.string().nullable() }),
  organisations: z.array(organisation),
})
export type Profile = z.output<typeof profile>

export const signInReply = profile.extend(tokenPair.shape)

export const newUserBody = z.object({
  login: loginValue,
  name: nameValue(200),
  password: passwordValue,
  role: z.enum(ROLES),
  orgIds: z.array(idValue).min(1).max(100),
  supervisorId: idValue.nullish(),
  messengerChatId: z.union([textValue(50), z.int().transform(String)]).nullish(),
})
export type NewUser = z.output<typeof newUserBody>

export const userChangesBody = newUserBody.extend({ active: z.boolean() }).partial()
export type UserChanges = z.output<typeof userChangesBody>

export const passwordChangeBody = z.object({
  currentPassword: loginBody.shape.password,
  password: passwordValue,
})

/** What the holder of an unused invite may know. */
export const invitation = z.object({
  login: z.string(),
  name: z.string(),
  /** Null while the server has no bot, or has never reached it. */
  telegramUrl: z.string().nullable(),
})
export type Invitation = z.output<typeof invitation>
