import { createHash, randomUUID } from 'node:crypto'
import { access, mkdir, rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { Refusal } from '@sales/domain/protocol/refusal'
import sharp from 'sharp'
import type { Settings } from '../../../config/settings'

/** The longest side, in pixels. Phones on a bad signal never fetch a camera's original. */
const SIDES = { thumb: 192, full: 1280 } as const
export type PictureSize = keyof typeof SIDES

const MAX_PIXELS = 100_000_000

type Place = Pick<Settings, 'DATA_DIR'>

export const pictureFolder = ({ DATA_DIR }: Place) => join(DATA_DIR, 'pictures')

export const pictureFile = (place: Place, name: string, size: PictureSize) =>
  join(pictureFolder(place), `${size}-${name}`)

/** Pictures need no token, so a name can be worked out only by someone who has the picture. */
function pictureName(orgId: string, bytes: Uint8Array) {
  return `${createHash('sha256').update(orgId).update(bytes).digest('hex').slice(0, 32)}.webp`
}

export const pictureUrl = (orgId: string, bytes: Uint8Array) =>
  `/pictures/${pictureName(orgId, bytes)}`

export async function renderPicture(bytes: Uint8Array, size: PictureSize): Promise<Buffer> {
  try {
    return await sharp(bytes, { limitInputPixels: MAX_PIXELS })
      .rotate()
      .resize(SIDES[size], SIDES[size], { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 80, effort: 2 })
      .toBuffer()
  } catch {
    throw new Refusal('invalid', 'This is not a picture that can be read')
  }
}

/** Stores a picture with its thumbnail, and returns its entry for a product's `photoUrls`. */
export async function storePicture(place: Place, orgId: string, bytes: Uint8Array) {
  const name = pictureName(orgId, bytes)
  await mkdir(pictureFolder(place), { recursive: true, mode: 0o700 })
  for (const size of ['thumb', 'full'] as const) {
    const file = pictureFile(place, name, size)
    const isStored = await access(file).then(
      () => true,
      () => false,
    )
    if (isStored) continue
    // Renamed into place, so that a crash never leaves half a picture under a name cached for ever.
    const partial = `${file}.${randomUUID()}.part`
    await writeFile(partial, await renderPicture(bytes, size))
    await rename(partial, file)
  }
  return pictureUrl(orgId, bytes)
}
