import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { StatusPill } from '../../../components/ui/StatusPill'
import { Tag } from '../../../components/ui/Tag'
import { TintedIcon } from '../../../components/ui/TintedIcon'
import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'
import { useWorkspace } from '../../../state/session'
import type { DocumentSummary } from '../../../storage/queries/documents'
import { ListedCard } from '../ListedCard'
import { describeRejection } from './describeRejection'
import { DOCUMENT_LOOKS } from './documentLooks'
import { useDocumentTitle } from './useDocumentTitle'

type Props = { document: DocumentSummary }

export function DocumentCard({ document }: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const titleOf = useDocumentTitle()
  const { id, type, status, amount, sendError } = document
  const isMine = document.authorId === useWorkspace().me.id
  const trouble =
    status === 'rejected' ? describeRejection(document) : sendError && t('documents:sendFailed')

  function handleOpen() {
    if (type === 'order' && status === 'draft' && isMine) goTo('OrderEditor', { id })
    else goTo('Document', { type, id })
  }

  return (
    <ListedCard id={id} onPress={handleOpen} className="gap-2" testID="document">
      <View className="flex-row items-center gap-3">
        <TintedIcon name={DOCUMENT_LOOKS[type].icon} hue={DOCUMENT_LOOKS[type].hue} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <AppText variant="label" className="flex-1">
              {titleOf(document)}
            </AppText>
            <StatusPill status={status} />
          </View>
          <AppText variant="strong" numberOfLines={4}>
            {document.customerName}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="label" className="shrink">
          {format.dateTime(document.at)}
          {!isMine && ` · ${document.authorName}`}
        </AppText>
        {amount !== null && (
          <AppText variant="subheading" className="ml-auto">
            {format.money(amount)}
          </AppText>
        )}
      </View>
      {document.flags.length > 0 && (
        <Tag tone="waiting" icon="flag-outline" label={t('documents:flagged')} />
      )}
      {!!trouble && (
        <AppText variant="label" tone="error" numberOfLines={3}>
          {trouble}
        </AppText>
      )}
    </ListedCard>
  )
}
