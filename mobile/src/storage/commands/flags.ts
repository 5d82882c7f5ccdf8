import type { DocumentRow } from '@sales/domain/entities/entity'

import type { Workspace } from '../workspace'

export async function markFlagsSeen(
  { db }: Workspace,
  { id, revision }: Pick<DocumentRow, 'id' | 'revision'>,
) {
  await db.replaceInto('seenFlags').values({ id, revision }).execute()
}
