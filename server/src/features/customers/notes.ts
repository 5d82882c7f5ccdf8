import type { Row } from '@sales/domain/entities/registry'
import type { noteBody } from '@sales/domain/protocol/customerBody'
import { Refusal } from '@sales/domain/protocol/refusal'
import { mayRemoveNote } from '@sales/domain/rules/notes'
import type { z } from 'zod'
import { seesRow } from '../../storage/feed/holdings'
import type { Change, OrgWriter } from '../../storage/orgWriter'
import type { Member } from '../access/callers'
import { requireEverHeld } from '../documents/kind'

export async function addNote(org: OrgWriter, author: Member, note: z.output<typeof noteBody>) {
  const { id, customerId, text, createdAt } = note
  if (!(await seesRow(org.db, author, 'customers', customerId))) {
    await requireEverHeld(org, author, 'customers', customerId)
  }
  if (!(await org.find('customers', customerId))) throw new Refusal('not_found', 'No such customer')
  const known = await org.find('customerNotes', id)
  if (known?.authorId === author.id && known.customerId === customerId) return
  if (known) throw new Refusal('conflict', 'Another note has this id')
  await org.put('customerNotes', [
    {
      ...{ id, customerId, text },
      authorId: author.id,
      authorName: author.name,
      // A clock that runs ahead must not pin a note to the top.
      createdAt: createdAt < org.now ? createdAt : org.now,
    },
  ])
}

export async function removeNote(org: OrgWriter, member: Member, id: string) {
  const note = await org.find('customerNotes', id)
  const isKnown =
    note && (note.authorId === member.id || (await seesRow(org.db, member, 'customerNotes', id)))
  if (!isKnown) throw new Refusal('not_found', 'No such note')
  if (!mayRemoveNote(member, note)) throw new Refusal('forbidden', 'This is not your note')
  await org.remove('customerNotes', [id])
}

export async function dropNotesOfDeleted(org: OrgWriter, changes: Change<Row<'customers'>>[]) {
  const deleted = changes.filter(({ after }) => !after).map(({ id }) => id)
  if (deleted.length === 0) return
  const notes = await org.findBy('customerNotes', 'customerId', deleted)
  await org.remove(
    'customerNotes',
    notes.map(({ id }) => id),
  )
}
