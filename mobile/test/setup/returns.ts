import { randomUUID } from 'node:crypto'

import sharp from 'sharp'

import { photoUploads } from '../../src/services/features/photoUploads'
import { postReturn, setReturnedQty } from '../../src/storage/commands/fieldDrafts'
import { notePhotoKept } from '../../src/storage/commands/photos'

export const JPEG = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer()

/** The phone's photo uploads, with these bytes as every photo's file. */
export const uploadsOf = (bytes = JPEG) =>
  photoUploads({
    getPhotoPart: async () => ({ ok: true, part: new File([bytes], 'photo.jpg') }),
    removePhoto: async () => {},
  })

/** One of milk, with a photo. */
export async function queueReturn({ workspace }, id = randomUUID()) {
  const photoId = randomUUID()
  await notePhotoKept(workspace, photoId)
  const draft = {
    id,
    customerId: 'shop',
    orderId: null,
    reason: 'Sour',
    lines: [],
    photoIds: [photoId],
  }
  await postReturn(workspace, {
    ...draft,
    lines: await setReturnedQty(workspace, draft, 'milk', 1),
  })
  return { id, photoId }
}
