import { setStringAsync } from 'expo-clipboard'

/** False when the browser refused. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text)
}
