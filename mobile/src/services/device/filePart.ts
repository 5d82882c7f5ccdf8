/** A file for `FormData.append`, sent through axios. Its contents can't be read on a phone. */
export type FilePart = Blob

/** React Native's FormData streams a file from this description, where a browser takes a Blob. */
export function describeFilePart(file: { uri: string; name: string; type: string }): FilePart {
  return file as unknown as FilePart
}
