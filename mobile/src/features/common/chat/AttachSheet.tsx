import type { Subject } from '@sales/domain/protocol/chat'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { ListRow } from '../../../components/ui/ListRow'
import { RecordList } from '../../../components/ui/RecordList'
import { SearchBand } from '../../../components/ui/SearchBand'
import { Sheet } from '../../../components/ui/Sheet'
import { StatusPill } from '../../../components/ui/StatusPill'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { listDocuments } from '../../../storage/queries/documents'
import { ProductPicker } from '../catalogue/ProductPicker'
import { CustomerPicker } from '../customers/CustomerPicker'
import { useDocumentTitle } from '../documents/useDocumentTitle'
import { PhotoInput } from '../photos/PhotoInput'
import { SUBJECT_ICONS } from './AttachmentView'

const DOCUMENTS_OFFERED = 100

type PickerProps = { onPick: (subject: Subject) => void; onClose: () => void }

function DocumentPicker({ onPick, onClose }: PickerProps) {
  const { t } = useTranslation(['chat', 'common'])
  const titleOf = useDocumentTitle()
  const [search, setSearch] = React.useState('')
  const { data, error } = useLiveQuery(listDocuments, { search, limit: DOCUMENTS_OFFERED })
  return (
    <Sheet visible scroll={false} title={t('attachment.document')} onClose={onClose}>
      <SearchBand value={search} onChangeText={setSearch} placeholder={t('common:search')} />
      <RecordList
        items={data?.filter(({ status }) => status !== 'draft')}
        error={error}
        searching={search !== ''}
        keyOf={({ id }) => id}
        empty={{ icon: 'receipt-outline', title: t('noDocuments') }}
        renderItem={(document) => (
          <ListRow
            title={titleOf(document)}
            subtitle={document.customerName}
            trailing={<StatusPill status={document.status} />}
            onPress={() => onPick({ kind: 'document', type: document.type, id: document.id })}
          />
        )}
      />
    </Sheet>
  )
}

type Props = {
  onSubject: (subject: Subject) => void
  onPhoto: (id: string) => void
  onClose: () => void
}

export function AttachSheet({ onSubject, onPhoto, onClose }: Props) {
  const { t } = useTranslation(['chat', 'common'])
  const [picking, setPicking] = React.useState<Subject['kind'] | null>(null)
  const [photoIds, setPhotoIds] = React.useState<string[]>([])
  const [photoId] = photoIds
  function pick(subject: Subject) {
    onSubject(subject)
    onClose()
  }

  if (picking === 'document') return <DocumentPicker onPick={pick} onClose={onClose} />
  if (picking === 'customer')
    return (
      <CustomerPicker visible onPick={(id) => pick({ kind: 'customer', id })} onClose={onClose} />
    )
  if (picking === 'product')
    return (
      <ProductPicker visible onPick={({ id }) => pick({ kind: 'product', id })} onClose={onClose} />
    )
  return (
    <Sheet visible title={t('attach')} onClose={onClose}>
      <PhotoInput gallery max={1} value={photoIds} onChange={setPhotoIds} />
      {photoId ? (
        <AppButton
          icon="send"
          label={t('sendPhoto')}
          onPress={() => {
            onPhoto(photoId)
            onClose()
          }}
        />
      ) : (
        (['customer', 'product', 'document'] as const).map((kind) => (
          <ListRow
            key={kind}
            icon={SUBJECT_ICONS[kind]}
            title={t(`attachment.${kind}`)}
            onPress={() => setPicking(kind)}
          />
        ))
      )}
    </Sheet>
  )
}
