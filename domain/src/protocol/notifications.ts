import { z } from 'zod'
import { alertSettingFields as fields } from '../entities/chat'
import { idValue } from './values'

export const MAX_READ_IDS = 1000

export const notificationsReadBody = z.object({
  orgId: idValue,
  ids: z.array(idValue).max(MAX_READ_IDS),
})

/** A field left out keeps its value. */
export const alertSettingsBody = z.object({
  orgId: idValue,
  mutedKinds: fields.mutedKinds.schema.optional(),
  quietFrom: fields.quietFrom.schema.optional(),
  quietTo: fields.quietTo.schema.optional(),
  language: fields.language.schema.optional(),
})
