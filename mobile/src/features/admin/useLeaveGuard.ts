import { useNavigation, usePreventRemove } from '@react-navigation/native'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { confirm } from '../../components/ui/confirm'

/** Asks before typed text is left behind. Returns what to call once it has been saved. */
export function useLeaveGuard(isDirty: boolean): () => void {
  const { t } = useTranslation('admin')
  const navigation = useNavigation()
  const saved = React.useRef(false)
  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t('leave.question'),
      confirmLabel: t('leave.confirm'),
      destructive: true,
    }
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action)
  })
  return () => void (saved.current = true)
}
