import { setImmediate as nextTurn } from 'node:timers/promises'
import { Fault } from '../notes'

const CHUNK_BYTES = 128 * 1024

export async function* inChunks(bytes: Buffer) {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES)
    await nextTurn()
  }
}

export function decoderOf(encoding = 'UTF-8', options?: { fatal: boolean }) {
  try {
    return new TextDecoder(encoding, options)
  } catch {
    throw new Fault('unknown_encoding', { encoding })
  }
}

export async function* decodeText(chunks: AsyncIterable<Uint8Array>, encoding = 'UTF-8') {
  const decoder = decoderOf(encoding, { fatal: true })
  try {
    for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true })
    yield decoder.decode()
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException
    if (code === 'ERR_ENCODING_INVALID_ENCODED_DATA')
      throw new Fault('wrong_encoding', { encoding })
    throw error
  }
}

const PLAIN = /^[ -~А-я]*$/

/** Drops what cannot be seen, so that text which looks the same is the same. */
export const tidy = (text: string) =>
  (PLAIN.test(text)
    ? text
    : text
        .normalize()
        .replaceAll('\u00a0', ' ')
        .replace(/[\u200b\ufeff]/g, '')
  ).trim()
