import * as ImagePicker from 'expo-image-picker'

export type PickedPhotos =
  { ok: true; uris: string[] } | { ok: false; reason: 'cancelled' | 'denied' | 'unavailable' }

async function collect(
  launched: Promise<ImagePicker.ImagePickerResult>,
  limit: number,
): Promise<PickedPhotos> {
  try {
    const result = await launched
    if (result.canceled) return { ok: false, reason: 'cancelled' }
    // Browsers and older Android pickers ignore the limit.
    return { ok: true, uris: result.assets.slice(0, limit).map(({ uri }) => uri) }
  } catch {
    return { ok: false, reason: 'unavailable' }
  }
}

export async function takePhoto(): Promise<PickedPhotos> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync()
  if (!granted) return { ok: false, reason: 'denied' }
  return collect(
    ImagePicker.launchCameraAsync({
      mediaTypes: ['images'],
      cameraType: ImagePicker.CameraType.back,
    }),
    1,
  )
}

/** The system's picker hands over only what was chosen, so it needs no permission. */
export function pickPhotos(limit = 1): Promise<PickedPhotos> {
  const launched = ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  })
  return collect(launched, limit)
}
