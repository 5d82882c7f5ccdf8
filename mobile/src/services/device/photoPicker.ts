import * as ImagePicker from 'expo-image-picker'

export type PickedPhotos =
  { ok: true; uris: string[] } | { ok: false; reason: 'cancelled' | 'unavailable' }

/** The system's picker hands over only what was chosen, so it needs no permission. */
export async function pickPhotos(limit = 1): Promise<PickedPhotos> {
  try {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    })
    if (result.canceled) return { ok: false, reason: 'cancelled' }
    // Browsers and older Android pickers ignore the limit.
    return { ok: true, uris: result.assets.slice(0, limit).map(({ uri }) => uri) }
  } catch {
    return { ok: false, reason: 'unavailable' }
  }
}
