import type { DocumentRow } from '@sales/domain/entities/entity'
import type { DocumentType } from '@sales/domain/protocol/documents'
import { useTranslation } from 'react-i18next'

import { confirm } from '../../../components/ui/confirm'
import { useAction } from '../../../hooks/useAction'
import { goBack } from '../../../navigation/navigator'
import { useWorkspace } from '../../../state/session'
import { deleteDocument } from '../../../storage/documents'

/** Asks, deletes, and leaves the screen. */
export function useDeleteDocument(type: DocumentType, document: DocumentRow) {
  const { t } = useTranslation(['documents', 'common'])
  const workspace = useWorkspace()
  const holdsCash =
    document.postedAt !== null && 'method' in document && document.method === 'cashRegister'
  return useAction(async () => {
    const agreed = await confirm({
      title: t('deleteQuestion'),
      text: t(holdsCash ? 'cashStays' : 'deleteWarning'),
      confirmLabel: t('common:delete'),
      destructive: true,
    })
    if (!agreed) return
    await deleteDocument(workspace, type, document.id)
    goBack()
  })
}
