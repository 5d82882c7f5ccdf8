import { Refusal } from '@sales/domain/protocol/refusal'

import { notePhotoKept } from '../../storage/commands/photos'
import type { Workspace } from '../../storage/workspace'
import { getPhotoPart, getPhotoUri, keepPhoto, removePhoto } from '../device/photoFiles'
import { photoUploads } from '../features/photoUploads'
import type { Connected } from '../sync/phoneFeature'

export const photosDeviceFeature = photoUploads({ getPhotoPart, removePhoto })

/** Shrinks and keeps a picture from the camera or the gallery, and returns its new id. */
export async function addPhoto(workspace: Workspace, uri: string): Promise<string> {
  const id = workspace.newId()
  // The row comes first, so that no file is ever left that nothing would clear away.
  await notePhotoKept(workspace, id)
  const kept = await keepPhoto(id, uri)
  if (!kept.ok) throw new Refusal(`photo_${kept.reason}`, 'The photo could not be kept')
  return id
}

export interface PhotoSource {
  uri: string
  headers?: Record<string, string>
}

/** This phone's own file where it has one, else the server's copy. */
export async function findPhotoSource(
  { api }: Connected,
  id: string,
  size: 'full' | 'thumb',
): Promise<PhotoSource> {
  const uri = await getPhotoUri(id)
  if (uri) return { uri }
  // Without a signal the token cannot be renewed, yet a picture seen before is still in the cache.
  const token = await api.accessToken().catch(() => '')
  return {
    uri: `${api.url}/photos/${encodeURIComponent(id)}?size=${size}`,
    headers: { Authorization: `Bearer ${token}` },
  }
}
