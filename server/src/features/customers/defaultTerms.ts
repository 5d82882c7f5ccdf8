import { termFields, type Terms } from '@sales/domain/entities/customers'
import { termsBody } from '@sales/domain/protocol/customerBody'
import { invalidAt } from '@sales/domain/protocol/refusal'
import { completeRow } from '@sales/domain/tables/fields'
import { z } from 'zod'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Database } from '../../storage/schema'
import { audit } from '../admin/audit'

/** Until an admin sets them: base prices, no discount and no limit. */
export async function findDefaultTerms(db: Database, orgId: string): Promise<Terms> {
  const stored = await db
    .selectFrom('defaultTerms')
    .selectAll()
    .where('orgId', '=', orgId)
    .executeTakeFirst()
  return completeRow(termFields, stored)
}

export async function setDefaultTerms(org: OrgWriter, changes: z.output<typeof termsBody>) {
  if (changes.priceTypeId && !(await org.find('priceTypes', changes.priceTypeId))) {
    throw invalidAt(['priceTypeId'], 'No such price type')
  }
  const before = await findDefaultTerms(org.db, org.orgId)
  const after = completeRow(termFields, changes, before)
  await org.db
    .insertInto('defaultTerms')
    .values({ ...after, orgId: org.orgId })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet(after))
    .execute()
  await audit(org, {
    action: 'default_terms_changed',
    subjectId: org.orgId,
    before: z.encode(termsBody, before),
    after: z.encode(termsBody, after),
  })
}
