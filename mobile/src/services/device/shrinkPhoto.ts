import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator'

/** Enough to read a shelf's price tags, and small enough for a weak signal. */
const LONGEST_SIDE = 1600
const JPEG_QUALITY = 0.7

/** The uri of a temporary JPEG, or null when the source is gone or is no picture. */
export async function shrinkPhoto(uri: string): Promise<string | null> {
  // Full-size bitmaps live outside the JavaScript heap, and a few of them exhaust a cheap phone.
  const held: Pick<ImageRef, 'release'>[] = []
  try {
    const context = ImageManipulator.manipulate(uri)
    held.push(context)
    let image = await context.renderAsync()
    held.push(image)
    if (Math.max(image.width, image.height) > LONGEST_SIDE) {
      const size = image.width > image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE }
      image = await context.resize(size).renderAsync()
      held.push(image)
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri
  } catch {
    return null
  } finally {
    for (const object of held) object.release()
  }
}
