import { useNavigation, usePreventRemove } from '@react-navigation/native'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { confirm } from '../components/ui/confirm'

/** Asks before typed text is lost. Returns what to call once it is saved, to leave unasked. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isSaved = React.useRef(false)
  usePreventRemove(hasChanges, async ({ data }) => {
    const question = {
      title: t('discard.title'),
      confirmLabel: t('discard.confirm'),
      destructive: true,
    }
    if (isSaved.current || (await confirm(question))) navigation.dispatch(data.action)
  })
  return () => void (isSaved.current = true)
}
