import { getDocumentAsync } from 'expo-document-picker'
import { describeFilePart, type FilePart } from './filePart'

export type PickedFile = { name: string; size: number | undefined; part: FilePart }

/** Null when cancelled. Any file is offered, since phones disagree on the type of a CSV. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false })
  const [asset] = assets ?? []
  if (!asset) return null
  const { name, size, uri, file, mimeType } = asset
  const type = mimeType ?? 'application/octet-stream'
  return { name, size, part: file ?? describeFilePart({ uri, name, type }) }
}
