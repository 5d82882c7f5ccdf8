import type { DuplicateSign } from '@sales/domain/rules/proposals'
import { useTranslation } from 'react-i18next'

import { Notice } from '../../../components/ui/Notice'
import { goTo } from '../../../navigation/navigator'

type Props = { duplicates: readonly { id: string; name: string; sameAs: DuplicateSign }[] }

export function DuplicateNotices({ duplicates }: Props) {
  const { t } = useTranslation('customers')
  return duplicates.map(({ id, name, sameAs }) => (
    <Notice
      key={id}
      tone="waiting"
      icon="copy-outline"
      title={t('duplicate.title', { name })}
      text={t(`duplicate.${sameAs}`)}
      onPress={() => goTo('Customer', { id })}
    />
  ))
}
