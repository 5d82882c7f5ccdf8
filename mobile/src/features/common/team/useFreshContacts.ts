import { useFocusEffect } from '@react-navigation/native'
import { MINUTE_MS } from '@sales/domain/rules/calendar'
import * as React from 'react'

import { usePolling } from '../../../hooks/usePolling'
import { refreshContacts } from '../../../services/api/team'
import { useWorkspace } from '../../../state/session'

/** A phone that falls silent changes no synced row, so a screen that shows contacts asks again. */
export function useFreshContacts() {
  const connected = useWorkspace()
  const refresh = React.useCallback(() => void refreshContacts(connected), [connected])
  useFocusEffect(refresh)
  usePolling(refresh, MINUTE_MS)
}
