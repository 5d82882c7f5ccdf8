import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { Refusal } from '@sales/domain/protocol/refusal'
import sharp from 'sharp'
import type { Settings } from '../../../config/settings'
import { writeWholeFile } from '../../../services/files'

/** The longest side, in pixels. Phones on a bad signal never fetch a camera's original. */
const SIDES = { thumb: 192, full: 1280 } as const
export type PictureSize = keyof typeof SIDES

const MAX_PIXELS = 100_000_000

type Place = Pick<Settings, 'DATA_DIR'>

export const pictureFile = ({ DATA_DIR }: Place, name: string, size: PictureSize) =>
  join(DATA_DIR, 'pictures', `${size}-${name}`)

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
  for (const size of ['thumb', 'full'] as const) {
    const file = pictureFile(place, name, size)
    if (!existsSync(file)) await writeWholeFile(file, await renderPicture(bytes, size))
  }
  return pictureUrl(orgId, bytes)
}
