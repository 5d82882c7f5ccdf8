import { useTranslation } from 'react-i18next'

import { confirm } from '../../../components/ui/confirm'
import { useAction } from '../../../hooks/useAction'
import { countLeftBehind } from '../../../services/session/leftBehind'
import { useSession } from '../../../state/session'

export function useSignOut() {
  const { t } = useTranslation('access')
  const session = useSession()
  return useAction(async () => {
    const { unsent, drafts } = await countLeftBehind(session)
    const sending = unsent > 0 ? t('signOut.unsent', { count: unsent }) : t('signOut.allSent')
    const agreed = await confirm({
      title: t('signOut.question'),
      text: drafts > 0 ? `${sending} ${t('signOut.drafts', { count: drafts })}` : sending,
      confirmLabel: t('signOut.action'),
      icon: 'log-out-outline',
      destructive: true,
    })
    if (agreed) await session.signOut()
  })
}
