import { useTranslation } from 'react-i18next'

import { confirm } from '../../../components/ui/confirm'
import { useAction } from '../../../hooks/useAction'
import { useSession } from '../../../state/session'

export function useSignOut() {
  const { t } = useTranslation('access')
  const session = useSession()
  return useAction(async () => {
    const agreed = await confirm({
      title: t('signOut.question'),
      text: t('signOut.allSent'),
      confirmLabel: t('signOut.action'),
      icon: 'log-out-outline',
      destructive: true,
    })
    if (agreed) await session.signOut()
  })
}
