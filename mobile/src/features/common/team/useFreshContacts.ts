import { useFocusEffect } from '@react-navigation/native'
import * as React from 'react'

import { refreshContacts } from '../../../services/api/team'
import { useWorkspace } from '../../../state/session'
import { useEveryMinute } from './useEveryMinute'

/** A phone that falls silent changes no synced row, so a screen that shows contacts asks again. */
export function useFreshContacts() {
  const connected = useWorkspace()
  const refresh = React.useCallback(() => void refreshContacts(connected), [connected])
  useFocusEffect(refresh)
  useEveryMinute(refresh)
}
