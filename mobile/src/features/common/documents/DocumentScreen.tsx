import type { DocumentType } from '@sales/domain/protocol/documents'
import { isEditable } from '@sales/domain/rules/lifecycle'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { Divider } from '../../../components/ui/Divider'
import { LabelValue } from '../../../components/ui/LabelValue'
import { ListRow } from '../../../components/ui/ListRow'
import { Page } from '../../../components/ui/Page'
import { StatusPill } from '../../../components/ui/StatusPill'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { useWorkspace } from '../../../state/session'
import type { StoredDocument } from '../../../storage/documents'
import { findDocumentWithOutbox } from '../../../storage/queries/documents'
import { DecisionActions } from '../decisions/DecisionActions'
import { useAskManagerAction } from '../chat/useAskManagerAction'
import { PendingPage } from '../PendingPage'
import { DOCUMENT_LOOKS } from './documentLooks'
import { partsOf } from './documentParts'
import { DocumentProgress } from './DocumentProgress'
import { useDeleteDocument } from './useDeleteDocument'

type Shown = { type: DocumentType; document: StoredDocument<DocumentType> }

function DocumentHeading({ type, document }: Shown) {
  const { t } = useTranslation(['documents', 'common'])
  const format = useFormat()
  const { customerId, backOfficeNumber } = document
  return (
    <Card className="gap-2">
      <ListRow
        {...DOCUMENT_LOOKS[type]}
        title={'name' in document ? document.name : document.customerName}

        onPress={type === 'customer' ? undefined : () => goTo('Customer', { id: customerId })}
      />
      <Divider />
      <View className="flex-row items-center justify-between gap-3">
        <AppText tone="muted" className="shrink">
          {format.dateTime(document.postedAt ?? document.createdAt)}
        </AppText>
        <StatusPill status={document.status} />
      </View>
      {!!backOfficeNumber && <LabelValue inline label={t('number')} value={backOfficeNumber} />}
      <LabelValue inline label={t('author')} value={document.authorName} />
    </Card>
  )
}

function AuthorActions({ type, document }: Shown) {
  const { t } = useTranslation(['documents', 'common'])
  const remove = useDeleteDocument(type, document)
  const { edit } = partsOf(type)
  return (
    <View className="flex-row gap-2">
      <AppButton
        kind="destructive"
        className={edit ? '' : 'flex-1'}
        label={t('common:delete')}
        onPress={remove.run}
      />
      {edit && (
        <AppButton
          className="flex-1"
          label={t(document.status === 'rejected' ? 'editAgain' : 'common:edit')}
          onPress={() => edit(document)}
        />
      )}
    </View>
  )
}

/** The frame that all types share, around each type's own details. */
export function DocumentScreen({ type, id }: ScreenProps<'Document'>) {
  const { t } = useTranslation(['documents', 'common'])
  const ask = useAskManagerAction({ kind: 'document', type, id })
  const { me } = useWorkspace()
  const { data, error } = useLiveQuery(findDocumentWithOutbox, type, id)
  if (!data) {
    const gone = { icon: 'receipt-outline', title: t('gone.title'), text: t('gone.text') } as const
    return <PendingPage title={t(`common:documentType.${type}`)} {...{ data, error, gone }} />
  }

  const { document, failure } = data
  const { Details } = partsOf(type)
  const kind = 'deliveryDate' in document ? document.type : type
  const isMineToChange = document.authorId === me.id && isEditable(document.status)

  return (
    <Page
      bar={<ScreenBar title={t(`common:documentType.${kind}`)} actions={ask ? [ask] : []} />}
      footer={isMineToChange && <AuthorActions type={type} document={document} />}
    >
      <DocumentHeading type={type} document={document} />
      <DocumentProgress document={document} failure={failure} />
      <Details document={document} />
      <DecisionActions type={type} document={document} />
    </Page>
  )
}
