import { createHash } from 'node:crypto'
import { Refusal } from '@sales/domain/protocol/refusal'
import { addMs, DAY_MS } from '@sales/domain/rules/calendar'
import type { Selectable } from 'kysely'
import type { ServerContext } from '../../context'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Database, Schema } from '../../storage/schema'
import { inSlices } from '../../storage/slices'
import { examinePhoto, removePhotoFile, writePhotoFile } from './photoFiles'

const UNCLAIMED_LIFE_MS = 30 * DAY_MS

export type Photo = Selectable<Schema['photos']>
type Claim = Selectable<Schema['photoClaims']>

export const findPhoto = (db: Database, id: string) =>
  db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst()

export const claimsOn = (db: Database, photoId: string) =>
  db.selectFrom('photoClaims').selectAll().where('photoId', '=', photoId).execute()

/** The file is written before its row, so that no document can claim a photo that is not there. */
export async function storePhoto(
  { db, settings, now }: ServerContext,
  uploader: { id: string; orgId: string },
  id: string,
  bytes: Buffer,
) {
  const format = await examinePhoto(bytes)
  const { orgId } = uploader
  const digest = createHash('sha256')
    .update(JSON.stringify([orgId, uploader.id, id]))
    .update(bytes)
    .digest('hex')
  await writePhotoFile(settings, digest, bytes)
  await db
    .insertInto('photos')
    .values({ id, orgId, uploaderId: uploader.id, digest, format, uploadedAt: now().toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
  if ((await findPhoto(db, id))?.digest === digest) return
  await removePhotoFile(settings, digest)
  throw new Refusal('conflict', 'Another photo has this id')
}

/** Gives photos the scope of a document or a message. Only their uploader can. */
export async function claimPhotos(
  { db, orgId }: OrgWriter,
  uploaderId: string,
  photoIds: readonly string[],
  owner: { entity: Claim['entity']; id: string },
) {
  const wanted = new Set(photoIds)
  const own = await inSlices(wanted, (slice) =>
    db
      .selectFrom('photos')
      .select('id')
      .where('id', 'in', slice)
      .where('orgId', '=', orgId)
      .where('uploaderId', '=', uploaderId)
      .execute(),
  )
  if (own.length < wanted.size) {
    const details = { reason: 'photo_not_uploaded' }
    throw new Refusal('photos_required', 'Upload each photo yourself before naming it', details)
  }
  await inSlices(wanted, (slice) =>
    db
      .insertInto('photoClaims')
      .values(slice.map((photoId) => ({ photoId, entity: owner.entity, rowId: owner.id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  )
}

/** Those whose document never came. */
export async function removeUnclaimedPhotos({ db, settings, now }: ServerContext) {
  const removed = await db
    .deleteFrom('photos')
    .where('uploadedAt', '<', addMs(now(), -UNCLAIMED_LIFE_MS))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(selectFrom('photoClaims').select('photoId').whereRef('photoId', '=', 'photos.id')),
      ),
    )
    .returning('digest')
    .execute()
  for (const { digest } of removed) await removePhotoFile(settings, digest)
}
