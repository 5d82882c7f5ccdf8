import { readFile, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { invalidAt, Refusal } from '@sales/domain/protocol/refusal'
import sharp from 'sharp'
import type { Settings } from '../../config/settings'
import { writeWholeFile } from '../../services/files'

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024
const MAX_PHOTO_PIXELS = 50_000_000
const THUMBNAIL_SIDE = 320

type Folder = Pick<Settings, 'DATA_DIR'>

const pathOf = ({ DATA_DIR }: Folder, digest: string) =>
  join(DATA_DIR, 'photos', digest.slice(0, 2), digest)

export function thumbnailOf(bytes: Buffer): Promise<Buffer> {
  // Cameras write harmless oddities that count as warnings; a file cut short is an error.
  return sharp(bytes, { failOn: 'error', limitInputPixels: MAX_PHOTO_PIXELS })
    .rotate()
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer()
}

function refuseAsNoPhoto(): never {
  throw invalidAt(['file'], 'Expected a whole JPEG or PNG picture')
}

/** Decodes all of it, as a header proves nothing. */
export async function examinePhoto(bytes: Buffer): Promise<'jpeg' | 'png'> {
  if (bytes.length === 0) refuseAsNoPhoto()
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsNoPhoto)
  if (format !== 'jpeg' && format !== 'png') refuseAsNoPhoto()
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new Refusal('too_large', `A photo has at most ${MAX_PHOTO_PIXELS / 1e6} megapixels`)
  }
  await thumbnailOf(bytes).catch(refuseAsNoPhoto)
  return format
}

export const writePhotoFile = (folder: Folder, digest: string, bytes: Buffer) =>
  writeWholeFile(pathOf(folder, digest), bytes)

/** Null where the database was restored without the file. */
export function readPhotoFile(folder: Folder, digest: string): Promise<Buffer | null> {
  return readFile(pathOf(folder, digest)).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return null
    throw error
  })
}

export const removePhotoFile = (folder: Folder, digest: string) =>
  rm(pathOf(folder, digest), { force: true })
