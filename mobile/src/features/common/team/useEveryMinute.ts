import { useFocusEffect } from '@react-navigation/native'
import { MINUTE_MS } from '@sales/domain/rules/calendar'
import * as React from 'react'

/** For what changes on the server with no sync to announce it. It runs only while on screen. */
export function useEveryMinute(refresh: () => void) {
  useFocusEffect(
    React.useCallback(() => {
      const timer = setInterval(refresh, MINUTE_MS)
      return () => clearInterval(timer)
    }, [refresh]),
  )
}
