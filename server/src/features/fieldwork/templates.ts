import { isDeepStrictEqual } from 'node:util'
import type { TemplateForm } from '@sales/domain/protocol/fieldworkBodies'
import { Refusal } from '@sales/domain/protocol/refusal'
import type { OrgWriter } from '../../storage/orgWriter'
import { audit } from '../admin/audit'

/** Newest first. They outlive the template, as a report on it may still be on some phone. */
export function editionsOf({ db, orgId }: OrgWriter, templateId: string) {
  return db
    .selectFrom('templateEditions')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('templateId', '=', templateId)
    .orderBy('edition', 'desc')
}

export async function saveTemplate(org: OrgWriter, id: string, { name, questions }: TemplateForm) {
  const before = await org.find('surveyTemplates', id)
  if (before?.name === name && isDeepStrictEqual(before.questions, questions)) return before
  const latest = await editionsOf(org, id).limit(1).executeTakeFirst()
  const edition = (latest?.edition ?? 0) + 1
  const after = { id, name, edition, questions }
  await org.db
    .insertInto('templateEditions')
    .values({ orgId: org.orgId, templateId: id, edition, name, questions, savedAt: org.now })
    .execute()
  await org.put('surveyTemplates', [after])
  await audit(org, { action: 'template_saved', subjectId: id, before, after })
  return after
}

export async function deleteTemplate(org: OrgWriter, id: string) {
  const [before] = await org.remove('surveyTemplates', [id])
  if (!before) throw new Refusal('not_found', 'No such template')
  await audit(org, { action: 'template_deleted', subjectId: id, before })
}
