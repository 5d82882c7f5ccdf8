import { useTranslation } from 'react-i18next'

import { useLiveQuery } from '../../../hooks/useLiveQuery'
import type { ScreenProps } from '../../../navigation/types'
import { useWorkspace } from '../../../state/session'
import { findDocument } from '../../../storage/documents'
import type { Workspace } from '../../../storage/workspace'
import { PendingPage } from '../customers/PendingPage'
import { ReturnForm } from './ReturnForm'

const findReturn = async (workspace: Workspace, id: string) =>
  (await findDocument(workspace, 'return', id)) ?? null

function StoredReturnEditor({ id }: { id: string }) {
  const { t } = useTranslation()
  const loaded = useLiveQuery(findReturn, id)
  const stored = loaded.data
  if (!stored) return <PendingPage title={t('documentType.return')} {...loaded} />
  return <ReturnForm start={() => stored} />
}

export function ReturnEditorScreen(params: ScreenProps<'ReturnEditor'>) {
  const { newId } = useWorkspace()
  if ('id' in params) return <StoredReturnEditor id={params.id} />
  const { customerId, orderId = null } = params
  return (
    <ReturnForm
      start={() => ({ id: newId(), customerId, orderId, lines: [], reason: null, photoIds: [] })}
    />
  )
}
