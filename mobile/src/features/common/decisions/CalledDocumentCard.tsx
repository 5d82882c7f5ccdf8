import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { ListRow } from '../../../components/ui/ListRow'
import { Notice } from '../../../components/ui/Notice'
import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'
import type { CalledDocument } from '../../../storage/queries/decisions'
import { FlagNotices } from '../deliveries/FlagNotices'
import { DOCUMENT_LOOKS } from '../documents/documentLooks'
import { DecisionActions } from './DecisionActions'

const FLAGS = ['price_below_rule', 'likely_duplicate'] as const

export function CalledDocumentCard({ document }: { document: CalledDocument }) {
  const { t } = useTranslation(['common', 'team'])
  const format = useFormat()
  const { id, type, amount, postedAt } = document
  const what = [t(`documentType.${type}`), amount !== null && format.money(amount)]
  return (
    <Card className="gap-3" testID="decision">
      <ListRow
        {...DOCUMENT_LOOKS[type]}
        title={what.filter(Boolean).join(' · ')}
        subtitle={document.customerName}
        onPress={() => goTo('Document', { type, id })}
      />
      <AppText variant="label">
        {document.authorName}
        {postedAt && ` · ${format.dateTime(postedAt)}`}
      </AppText>
      <FlagNotices flags={document.flags} />
      {FLAGS.filter((flag) => document.flags.includes(flag)).map((flag) => (
        <Notice
          key={flag}
          tone="waiting"
          icon="flag-outline"
          title={t(`team:decisions.flag.${flag}`)}
        />
      ))}
      <DecisionActions type={type} document={document} />
    </Card>
  )
}
