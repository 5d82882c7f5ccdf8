import { Directory, File, Paths } from 'expo-file-system'
import { toFileName } from './fileName'
import { describeFilePart, type FilePart } from './filePart'
import { shrinkPhoto } from './shrinkPhoto'

export type KeptPhoto = { ok: true } | { ok: false; reason: 'unreadable' | 'not_saved' }
export type PhotoPart = { ok: true; part: FilePart } | { ok: false; reason: 'missing' }

// Found by id every time, since iOS moves the app's folder on each update.
const folder = () => new Directory(Paths.document, 'photos')
const fileOf = (id: string) => new File(folder(), toFileName(`${id}.jpg`))

/** Shrinks a picture and moves it out of the cache, which the system may empty at any time. */
export async function keepPhoto(id: string, sourceUri: string): Promise<KeptPhoto> {
  const shrunk = await shrinkPhoto(sourceUri)
  if (!shrunk) return { ok: false, reason: 'unreadable' }
  try {
    folder().create({ idempotent: true })
    await new File(shrunk).move(fileOf(id), { overwrite: true })
    return { ok: true }
  } catch {
    return { ok: false, reason: 'not_saved' }
  }
}

/** Null when this device doesn't hold the photo. Never store the uri. */
export async function getPhotoUri(id: string): Promise<string | null> {
  const file = fileOf(id)
  return file.exists ? file.uri : null
}

export async function getPhotoPart(id: string): Promise<PhotoPart> {
  const uri = await getPhotoUri(id)
  if (!uri) return { ok: false, reason: 'missing' }
  return { ok: true, part: describeFilePart({ uri, name: `${id}.jpg`, type: 'image/jpeg' }) }
}

export async function removePhoto(id: string): Promise<void> {
  const file = fileOf(id)
  if (file.exists) file.delete()
}
