import { DELIVERY_FLAGGED, DELIVERY_FLAGS } from '@sales/domain/rules/delivery'
import { useTranslation } from 'react-i18next'

import { Notice } from '../../../components/ui/Notice'

export function FlagNotices({ flags }: { flags: readonly string[] }) {
  const { t } = useTranslation('deliveries')
  return ([...DELIVERY_FLAGS, DELIVERY_FLAGGED] as const)
    .filter((flag) => flags.includes(flag))
    .map((flag) => (
      <Notice
        key={flag}
        tone="waiting"
        icon="flag-outline"
        title={t(`flag.${flag}`)}
        text={t('flagged')}
      />
    ))
}
