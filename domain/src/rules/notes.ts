import { can, type Role } from './access'

/** Of the notes that they see, people remove their own, and managers anyone's. */
export function mayRemoveNote(person: { id: string; role: Role }, note: { authorId: string }) {
  return note.authorId === person.id || can(person.role, 'manageTeam')
}
