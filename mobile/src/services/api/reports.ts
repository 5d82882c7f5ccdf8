import type { TemplateForm } from '@sales/domain/protocol/fieldworkBodies'

import type { Connected } from '../sync/phoneFeature'
import { anyReply } from './serverClient'

export const reviewReport = ({ api, organisation }: Connected, id: string) =>
  api.post(`/outlet-reports/${id}/review`, { orgId: organisation.id }, anyReply)

export const saveTemplate = ({ api, organisation }: Connected, id: string, form: TemplateForm) =>
  api.post('/admin/survey-templates', { ...form, id, orgId: organisation.id }, anyReply)

export const deleteTemplate = ({ api, organisation }: Connected, id: string) =>
  api.post(
    `/admin/survey-templates/${encodeURIComponent(id)}/delete`,
    { orgId: organisation.id },
    anyReply,
  )
