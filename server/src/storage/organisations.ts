import { Refusal } from '@sales/domain/protocol/refusal'
import type { Database } from './schema'
import { precompiled } from './statements'

const organisationWithId = precompiled((db, id: string) =>
  db.selectFrom('organisations').selectAll().where('id', '=', id),
)

export const noSuchOrganisation = () => new Refusal('not_found', 'No such organisation')

export async function requireOrganisation(db: Database, id: string) {
  const [organisation] = await organisationWithId(db, id)
  if (!organisation) throw noSuchOrganisation()
  return organisation
}
