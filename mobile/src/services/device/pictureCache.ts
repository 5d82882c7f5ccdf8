import { Image } from 'expo-image'

/** A company's pictures must not stay on the device for whoever signs in next. */
export async function clearPictureCache() {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
}
