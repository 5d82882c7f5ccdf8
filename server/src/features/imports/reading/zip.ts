import type { TextDecoder } from 'node:util'
import { IMPORT_LIMITS, MEGABYTE } from '@sales/domain/protocol/imports'
import yauzl from 'yauzl'
import { Fault } from '../notes'
import { decoderOf } from './text'

export interface ZipEntry {
  path: string
  size: number
  read(): AsyncIterable<Buffer>
}

const broken = (error: unknown) =>
  error instanceof Fault ? error : new Fault('broken_zip', { detail: (error as Error).message })

const UTF8_FLAG = 0x800
const UNICODE_PATH_FIELD = 0x7075

/** Windows and macOS both write names without saying in what encoding. */
function pathOf(entry: yauzl.Entry, decoder: TextDecoder): string {
  const isDeclared =
    entry.generalPurposeBitFlag & UTF8_FLAG ||
    entry.extraFields.some(({ id }) => id === UNICODE_PATH_FIELD)
  return isDeclared ? entry.fileName : decoder.decode(entry.fileNameRaw).replaceAll('\\', '/')
}

/** Lists an archive's files. The library refuses one that unpacks to more than it declares. */
export async function openZip(bytes: Buffer, nameEncoding?: string): Promise<ZipEntry[]> {
  const { zipEntries, unpackedBytes } = IMPORT_LIMITS
  const decoder = decoderOf(nameEncoding)
  try {
    const zip = await yauzl.fromBufferPromise(bytes)
    if (zip.entryCount > zipEntries) throw new Fault('too_many_files', { limit: zipEntries })
    const entries: ZipEntry[] = []
    let unpacked = 0
    for await (const entry of zip.eachEntry()) {
      unpacked += entry.uncompressedSize
      if (unpacked > unpackedBytes) {
        throw new Fault('unpacks_too_big', { limit: unpackedBytes / MEGABYTE })
      }
      if (entry.fileName.endsWith('/')) continue
      entries.push({
        path: pathOf(entry, decoder),
        size: entry.uncompressedSize,
        async *read() {
          try {
            yield* await zip.openReadStreamPromise(entry)
          } catch (error) {
            throw broken(error)
          }
        },
      })
    }
    return entries
  } catch (error) {
    throw broken(error)
  }
}
