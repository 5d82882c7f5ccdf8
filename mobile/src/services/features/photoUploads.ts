import { photoReply } from '@sales/domain/protocol/fieldworkBodies'
import { Refusal } from '@sales/domain/protocol/refusal'

import { forgetPhoto, listSpentPhotos, notePhotoOffered } from '../../storage/commands/photos'
import type * as PhotoFiles from '../device/photoFiles'
import type { PhoneFeature } from '../sync/phoneFeature'

/** A few hundred kilobytes can take minutes on a weak signal. */
const UPLOAD_TIMEOUT_MS = 5 * 60_000

/** A photo that cannot go up leaves the outbox, and the server then refuses what names it. */
export function photoUploads(
  files: Pick<typeof PhotoFiles, 'getPhotoPart' | 'removePhoto'>,
): PhoneFeature {
  return {
    outbox: {
      photo: {
        async send(connected, { refId: id }) {
          const { api, organisation } = connected
          const isNew = await notePhotoOffered(connected, id)
          if (!isNew && (await api.get(`/photos/${id}/status`, {}, photoReply)).stored) return
          const file = await files.getPhotoPart(id)
          if (!file.ok) throw new Refusal('photo_not_uploaded', 'The file is gone')
          const data = new FormData()
          data.append('id', id)
          data.append('orgId', organisation.id)
          data.append('file', file.part)
          const headers = { 'Content-Type': 'multipart/form-data' }
          await api.call(
            { method: 'POST', url: '/photos', data, headers, timeout: UPLOAD_TIMEOUT_MS },
            photoReply,
          )
        },
      },
    },

    async afterPull(connected) {
      for (const id of await listSpentPhotos(connected)) {
        await files.removePhoto(id)
        await forgetPhoto(connected, id)
      }
    },
  }
}
