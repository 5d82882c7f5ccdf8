import { sql } from 'kysely'
import type { OrgWriter } from '../../../storage/orgWriter'
import { inSlices } from '../../../storage/slices'
import type { OrgReader } from '../plan'
import type { ProductMark } from '../slices'

export async function storeMarks({ db, orgId }: OrgWriter, marks: readonly ProductMark[]) {
  await inSlices(marks, (slice) =>
    db
      .insertInto('productMarks')
      .values(slice.map((mark) => ({ ...mark, orgId })))
      .onConflict((conflict) =>
        conflict.columns(['orgId', 'id']).doUpdateSet({
          isDeleted: sql.ref<boolean>('excluded.isDeleted'),
          picturePaths: sql.ref<string[]>('excluded.picturePaths'),
        }),
      )
      .execute(),
  )
}

export async function loadMarks({ db, orgId }: OrgReader) {
  const marks = await db
    .selectFrom('productMarks')
    .select(['id', 'isDeleted', 'picturePaths'])
    .where('orgId', '=', orgId)
    .execute()
  return new Map<string, ProductMark>(marks.map((mark) => [mark.id, mark]))
}
