import { Refusal } from '@sales/domain/protocol/refusal'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Database } from '../../storage/schema'
import { randomToken, sha256 } from '../../storage/secrets'
import { subscriptionInactive } from '../access/callers'
import { audit } from '../admin/audit'

export async function replaceExchangeKey(org: OrgWriter): Promise<string> {
  const key = randomToken()
  const stored = { keyHash: sha256(key), createdAt: org.now }
  await org.db
    .insertInto('exchangeKeys')
    .values({ ...stored, orgId: org.orgId })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet(stored))
    .execute()
  await audit(org, { action: 'exchange_key_replaced', subjectId: org.orgId })
  return key
}

export async function findExchangeOrganisation(db: Database, key: string): Promise<string> {
  const organisation = await db
    .selectFrom('exchangeKeys')
    .innerJoin('organisations', 'organisations.id', 'exchangeKeys.orgId')
    .select(['id', 'subscriptionActive'])
    .where('keyHash', '=', sha256(key))
    .executeTakeFirst()
  if (!organisation) throw new Refusal('unauthorized', 'The exchange key is not valid')
  if (!organisation.subscriptionActive) throw subscriptionInactive()
  return organisation.id
}
