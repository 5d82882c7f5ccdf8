import type * as Native from './pictureCache'

/** The service worker fills this cache. */
export const clearPictureCache: typeof Native.clearPictureCache = async () => {
  await caches.delete('pictures')
}
