import { useFocusEffect } from '@react-navigation/native'
import * as React from 'react'

/**
 * For what changes on the server with no sync to announce it. It runs only while on screen, and
 * not at all with a period of null.
 */
export function usePolling(refresh: () => void, periodMs: number | null) {
  useFocusEffect(
    React.useCallback(() => {
      if (periodMs === null) return
      const timer = setInterval(refresh, periodMs)
      return () => clearInterval(timer)
    }, [refresh, periodMs]),
  )
}
