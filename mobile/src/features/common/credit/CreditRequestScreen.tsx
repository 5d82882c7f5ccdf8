import { useTranslation } from 'react-i18next'

import { Page } from '../../../components/ui/Page'
import { useRefresh } from '../../../hooks/useRefresh'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { CreditRequestCard } from './CreditRequestCard'

export function CreditRequestScreen({ id }: ScreenProps<'CreditRequest'>) {
  const { t } = useTranslation('chat')
  const refresh = useRefresh()
  return (
    <Page bar={<ScreenBar title={t('attachment.credit')} />} {...refresh}>
      <CreditRequestCard request={{ id }} />
    </Page>
  )
}
