import type { DocumentType } from '@sales/domain/protocol/documents'
import { isEditable } from '@sales/domain/rules/lifecycle'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { findDocument, type StoredDocument } from '../../../storage/documents'
import type { Workspace } from '../../../storage/workspace'
import { PendingPage } from '../PendingPage'

async function findEditable<Type extends DocumentType>(
  workspace: Workspace,
  type: Type,
  id: string,
) {
  const stored = await findDocument(workspace, type, id)
  return stored && isEditable(stored.status) && !stored.deletedAt ? stored : null
}

type Props<Type extends DocumentType> = {
  type: Type
  id: string
  children: (stored: StoredDocument<Type>) => React.ReactNode
}

/** Loads a draft or a rejected document for its form, which from then on has the newer copy. */
export function StoredEditor<Type extends DocumentType>({ type, id, children }: Props<Type>) {
  const { t } = useTranslation()
  const loaded = useLiveQuery(findEditable<Type>, type, id)
  const [opened, setOpened] = React.useState<StoredDocument<Type>>()
  if (loaded.data && !opened) setOpened(loaded.data)
  const title = t(`documentType.${type as DocumentType}`)
  return opened ? children(opened) : <PendingPage title={title} {...loaded} />
}
