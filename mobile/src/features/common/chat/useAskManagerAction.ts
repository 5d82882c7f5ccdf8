import type { Subject } from '@sales/domain/protocol/chat'
import { useTranslation } from 'react-i18next'

import type { IconAction } from '../../../components/ui/IconButton'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { findManagerThreadId } from '../../../storage/queries/threads'

/** A bar action that starts a message about the subject. Null for someone with no manager. */
export function useAskManagerAction(about: Subject): IconAction | null {
  const { t } = useTranslation('chat')
  const { data: id } = useLiveQuery(findManagerThreadId)
  if (!id) return null
  return {
    icon: 'chatbubble-ellipses-outline',
    label: t('askManager'),
    onPress: () => goTo('Thread', { id, about }),
  }
}
