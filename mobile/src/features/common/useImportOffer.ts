import type { ImportKind } from '@sales/domain/protocol/imports'
import { useTranslation } from 'react-i18next'

import { goTo } from '../../navigation/navigator'
import { useCan } from '../../state/session'

/** An empty list's button, for an admin, who can fill it from a file. */
export function useImportOffer(kind: ImportKind) {
  const { t } = useTranslation('imports')
  if (!useCan('administer')) return undefined
  return { label: t('offer'), onPress: () => goTo('FileImport', { kind }) }
}
