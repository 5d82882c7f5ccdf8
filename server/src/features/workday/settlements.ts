import type { Row } from '@sales/domain/entities/registry'
import { conflict, Refusal } from '@sales/domain/protocol/refusal'
import { rowToWire } from '@sales/domain/protocol/wire'
import type { HandIn, WriteOff } from '@sales/domain/protocol/workdayBodies'
import { settleHandIn, unbackedCash } from '@sales/domain/rules/cash'
import { moneyToWire, type Money } from '@sales/domain/rules/money'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Member } from '../access/callers'
import { audit } from '../admin/audit'
import { answersFor, notFound } from '../team/members'

type Settlement = Row<'cashSettlements'>

async function requireManaged(org: OrgWriter, manager: Member, userId: string) {
  const isKnown = (await org.find('cashBalances', userId)) ?? (await org.find('users', userId))
  if (!isKnown || !(await answersFor(org, manager, userId))) throw notFound('cash')
  if (userId === manager.id) throw new Refusal('forbidden', 'Another manager settles your cash')
}

/** A request that comes again gets its first reply, so a lost reply never settles cash twice. */
async function findRepeat(org: OrgWriter, sent: Partial<Settlement> & { id: string }) {
  const earlier = await org.find('cashSettlements', sent.id)
  if (!earlier) return undefined
  const isSame = Object.entries(sent).every(([key, value]) => Object(earlier)[key] === value)
  if (!isSame) throw conflict('already_settled', 'A settlement with this id is already recorded')
  return rowToWire('cashSettlements', earlier)
}

async function record(
  org: OrgWriter,
  manager: Member,
  fields: Omit<Settlement, 'at' | 'managerName'>,
  details: Record<string, Money> & { onHand: Money },
) {
  const { userId, expected, note, paymentId } = fields
  const settlement = { ...fields, at: org.now, managerName: manager.name }
  const { onHand } = details
  await org.put('cashSettlements', [settlement])
  await org.put('cashBalances', [
    { id: userId, onHand, clearedAt: onHand <= 0 ? org.now : undefined },
  ])
  const amounts = Object.entries(details).map(([key, amount]) => [key, moneyToWire(amount)])
  await audit(org, {
    action: paymentId ? 'cash_written_off' : 'cash_handed_in',
    subjectId: userId,
    before: { onHand: moneyToWire(expected) },
    after: { ...Object.fromEntries(amounts), ...(paymentId ? { paymentId } : {}), note },
  })
  return rowToWire('cashSettlements', settlement)
}

export async function confirmHandIn(org: OrgWriter, manager: Member, handIn: HandIn) {
  const { id, userId, expected, received } = handIn
  await requireManaged(org, manager, userId)
  const { onHand, difference, writtenOff } = settleHandIn(
    expected,
    received,
    !!handIn.writeOffDifference,
  )
  const fields = { id, userId, expected, received, writtenOff, paymentId: null }
  const repeat = await findRepeat(org, fields)
  if (repeat) return repeat

  const balance = await org.find('cashBalances', userId)
  if ((balance?.onHand ?? 0) !== expected) {
    throw conflict('cash_changed', 'The cash on hand has changed. Check it and confirm again')
  }
  const note = handIn.note?.trim() || null
  return record(org, manager, { ...fields, note }, { onHand, received, difference, writtenOff })
}

export async function writeOffCash(
  org: OrgWriter,
  manager: Member,
  { id, paymentId, note }: WriteOff,
) {
  const taking = await org.find('cashTakings', paymentId)
  if (!taking) throw notFound('cash')
  const { userId } = taking
  await requireManaged(org, manager, userId)
  const repeat = await findRepeat(org, { id, paymentId })
  if (repeat) return repeat

  const balance = await org.find('cashBalances', userId)
  const writtenOff = unbackedCash(taking, balance)
  if (writtenOff === 0) {
    throw conflict('nothing_to_write_off', 'This cash is handed in, written off or accounted for')
  }
  await org.patch('cashTakings', [{ id: paymentId, held: taking.held - writtenOff }])
  const expected = balance?.onHand ?? 0
  const fields = { id, userId, paymentId, expected, received: 0, writtenOff, note: note.trim() }
  return record(org, manager, fields, { onHand: expected - writtenOff, writtenOff })
}
