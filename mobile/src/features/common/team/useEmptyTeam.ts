import { useTranslation } from 'react-i18next'

import { goTo } from '../../../navigation/navigator'
import { useCan } from '../../../state/session'

/** What shows in place of a team with nobody in it. An admin can put that right themselves. */
export function useEmptyTeam() {
  const { t } = useTranslation(['team', 'admin'])
  const administers = useCan('administer')
  return {
    icon: 'people-circle-outline',
    title: t('empty.title'),
    text: t(administers ? 'empty.forAdmin' : 'empty.text'),
    action: administers
      ? { label: t('admin:users.add'), onPress: () => goTo('UserEditor') }
      : undefined,
  } as const
}
