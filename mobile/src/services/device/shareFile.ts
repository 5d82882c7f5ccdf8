import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { toFileName } from './fileName'

export type SharedFile = { name: string; mimeType: string; content: string | Uint8Array }

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so each share clears the last one.
  const folder = new Directory(Paths.cache, 'shared')
  if (folder.exists) folder.delete()
  folder.create()
  const file = new File(folder, toFileName(name))
  file.create()
  file.write(content)
  await shareAsync(file.uri, { mimeType, dialogTitle: name })
}
