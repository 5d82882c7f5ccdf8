import { randomUUID } from 'node:crypto'
import type { Row } from '@sales/domain/entities/registry'
import { dayIn } from '@sales/domain/rules/calendar'
import { lastDayOfStopgap } from '@sales/domain/rules/terms'
import type { Change, OrgWriter } from '../../storage/orgWriter'
import { findDefaultTerms } from './defaultTerms'

const ID_PREFIX = 'default-'

/** Runs as the transaction ends, by when a contract that came with the result has been stored. */
export async function giveDefaultContracts(
  org: OrgWriter,
  changes: Change<Row<'customerProposals'>>[],
) {
  for (const { before, after } of changes) {
    if (after?.status !== 'accepted' || before?.status === 'accepted' || after.correctionOf)
      continue
    const { id, customerId, backOfficeNumber } = after
    const contracts = await org.findBy('contracts', 'customerId', [customerId])
    if (contracts.length > 0 || !(await org.find('customers', customerId))) continue
    // The author chose the document's id, so it is never used where it could hit another's row.
    await org.put('contracts', [
      {
        ...(await findDefaultTerms(org.db, org.orgId)),
        id: ID_PREFIX + randomUUID(),
        customerId,
        number: backOfficeNumber?.trim() || id.slice(0, 8).toUpperCase(),
        source: 'app',
      },
    ])
  }
}

/** Left open, a default contract would be a way round the limit that the back office then sets. */
export async function endDefaultContracts(org: OrgWriter, changes: Change<Row<'contracts'>>[]) {
  const successors = changes.flatMap(({ before, after }) =>
    !before && after?.source === 'backOffice' ? after : [],
  )
  const customerIds = successors.map(({ customerId }) => customerId)
  const today = dayIn(org.organisation.timeZone, org.now)
  for (const contract of await org.findBy('contracts', 'customerId', customerIds)) {
    if (contract.source !== 'app' || !contract.id.startsWith(ID_PREFIX)) continue
    const own = successors.filter(({ customerId }) => customerId === contract.customerId)
    const validTo = lastDayOfStopgap(contract, own, today)
    await org.patch('contracts', [{ id: contract.id, validTo }])
  }
}
