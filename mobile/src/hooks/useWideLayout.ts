import { useWindowDimensions } from 'react-native'

const WIDE_FROM = 900

/** True in a window with room for a side menu beside the page. */
export function useWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_FROM
}
