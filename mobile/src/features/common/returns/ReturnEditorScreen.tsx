import type { ScreenProps } from '../../../navigation/types'
import { useWorkspace } from '../../../state/session'
import { StoredEditor } from '../documents/StoredEditor'
import { ReturnForm } from './ReturnForm'

export function ReturnEditorScreen(params: ScreenProps<'ReturnEditor'>) {
  const { newId } = useWorkspace()
  if ('id' in params)
    return (
      <StoredEditor type="return" id={params.id}>
        {(stored) => <ReturnForm start={() => stored} />}
      </StoredEditor>
    )
  const { customerId, orderId = null } = params
  return (
    <ReturnForm
      start={() => ({ id: newId(), customerId, orderId, lines: [], reason: null, photoIds: [] })}
    />
  )
}
