import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { useLiveQuery } from '../../../hooks/useLiveQuery'
import type { ScreenProps } from '../../../navigation/types'
import { useWorkspace } from '../../../state/session'
import {
  dropEmptyDrafts,
  fillOrder,
  resumeOrder,
  startOrder,
  type LeftOut,
} from '../../../storage/commands/orderDrafts'
import { findOrderInEditing } from '../../../storage/queries/orders'
import type { Workspace } from '../../../storage/workspace'
import { DocumentScreen } from '../../common/documents/DocumentScreen'
import { PendingPage } from '../../common/PendingPage'
import { OrderEditor } from './OrderEditor'

type Props = ScreenProps<'OrderEditor'>
type Opened = { id: string; leftOut?: LeftOut | null }

async function openDraft(workspace: Workspace, params: Props): Promise<Opened> {
  if ('id' in params) {
    await resumeOrder(workspace, params.id)
    return { id: params.id }
  }
  const id = await startOrder(workspace, params.customerId)
  return { id, leftOut: params.fill && (await fillOrder(workspace, id, params.fill)) }
}

/** Once posted, from here or from anywhere else, the order is shown as a document in its place. */
function OpenOrder({ id, leftOut }: Opened) {
  const { t } = useTranslation()
  const { me } = useWorkspace()
  const { data, error } = useLiveQuery(findOrderInEditing, id)
  if (!data) return <PendingPage title={t('documentType.order')} data={data} error={error} />
  const { status, authorId } = data.order
  if (status === 'draft' && authorId === me.id) return <OrderEditor {...data} leftOut={leftOut} />
  return <DocumentScreen type="order" id={id} />
}

export function OrderEditorScreen(params: Props) {
  const { t } = useTranslation()
  const workspace = useWorkspace()
  const [opened, setOpened] = React.useState<Opened>()
  const [error, setError] = React.useState<unknown>()
  const open = React.useEffectEvent(() => openDraft(workspace, params))

  React.useEffect(() => {
    const opening = open()
    opening.then(setOpened, setError)
    // One that cannot be dropped now is dropped when the app next starts.
    return () => void opening.then(({ id }) => dropEmptyDrafts(workspace, id)).catch(() => {})
  }, [workspace])

  if (!opened) return <PendingPage title={t('documentType.order')} data={opened} error={error} />
  return <OpenOrder {...opened} />
}
