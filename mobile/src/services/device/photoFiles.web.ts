import type * as Native from './photoFiles'
import { shrinkPhoto } from './shrinkPhoto'

const openStore = () => caches.open('photos')
const keyOf = (id: string) => `/kept-photos/${encodeURIComponent(id)}.jpg`

/** An object URL pins its blob in memory, so each photo gets just one. */
const displayUris = new Map<string, string>()

async function readBlob(id: string): Promise<Blob | undefined> {
  const store = await openStore()
  return (await store.match(keyOf(id)))?.blob()
}

function forgetDisplayUri(id: string): void {
  const uri = displayUris.get(id)
  if (uri) URL.revokeObjectURL(uri)
  displayUris.delete(id)
}

export const keepPhoto: typeof Native.keepPhoto = async (id, sourceUri) => {
  const shrunk = await shrinkPhoto(sourceUri)
  if (!shrunk) return { ok: false, reason: 'unreadable' }
  try {
    const blob = await (await fetch(shrunk)).blob()
    await (await openStore()).put(keyOf(id), new Response(blob))
    forgetDisplayUri(id)
    return { ok: true }
  } catch {
    return { ok: false, reason: 'not_saved' }
  } finally {
    URL.revokeObjectURL(shrunk)
  }
}

export const getPhotoUri: typeof Native.getPhotoUri = async (id) => {
  const blob = await readBlob(id)
  if (!blob) return null
  const uri = displayUris.get(id) ?? URL.createObjectURL(blob)
  displayUris.set(id, uri)
  return uri
}

export const getPhotoPart: typeof Native.getPhotoPart = async (id) => {
  const blob = await readBlob(id)
  if (!blob) return { ok: false, reason: 'missing' }
  return { ok: true, part: new File([blob], `${id}.jpg`, { type: 'image/jpeg' }) }
}

export const removePhoto: typeof Native.removePhoto = async (id) => {
  await (await openStore()).delete(keyOf(id))
  forgetDisplayUri(id)
}
