import type { Answer, Question } from '@sales/domain/entities/fieldwork'
import type { Row } from '@sales/domain/entities/registry'
import { answerTo, countedLinesIn, isAnswered, photosIn } from '@sales/domain/rules/survey'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { Divider } from '../../../components/ui/Divider'
import { Notice } from '../../../components/ui/Notice'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { reviewReport } from '../../../services/api/reports'
import { useEngine } from '../../../state/session'
import { awaitsMyReview } from '../../../storage/queries/reports'
import { AmountRow } from '../AmountRow'
import { PhotoGrid } from '../photos/StoredPhoto'

function GivenAnswer({ kind, value }: { kind: Question['kind']; value: Answer['value'] }) {
  const { t } = useTranslation(['reports', 'common'])
  const format = useFormat()
  if (!isAnswered(value)) return <AppText tone="muted">{t('notAnswered')}</AppText>
  if (kind === 'photo') return <PhotoGrid photoIds={photosIn(value)} />
  if (kind === 'stockCount') {
    return countedLinesIn(value).map(({ productId, name, qty, unit }, index) => (
      <AmountRow key={index} title={name ?? productId} amount={format.quantity(qty, unit)} />
    ))
  }
  return (
    <AppText variant="large" tone="main">
      {typeof value === 'boolean' && t(value ? 'common:yes' : 'common:no')}
      {typeof value === 'number' && format.quantity(value)}
      {typeof value === 'string' && value}
    </AppText>
  )
}

export function ReportDetails({ document }: { document: Row<'outletReports'> }) {
  const { t } = useTranslation('reports')
  const engine = useEngine()
  const format = useFormat()
  const { data: mayReview } = useLiveQuery(awaitsMyReview, document.id)
  const review = useAction(async () => {
    await reviewReport(engine.connected, document.id)
    await engine.pull()
  })

  return (
    <>
      <Card className="gap-3">
        <SectionTitle title={document.templateName} icon="clipboard-outline" />
        {document.questions.map(({ id, text, kind }) => (
          <View key={id} className="gap-1">
            <Divider className="mb-2" />
            <AppText variant="label" tone="muted">
              {text}
            </AppText>
            <GivenAnswer kind={kind} value={answerTo(document.answers, id)} />
          </View>
        ))}
      </Card>
      {document.reviewedAt && document.status !== 'draft' && (
        <Notice
          tone="success"
          title={t('reviewed')}
          text={`${document.reviewerName} · ${format.dateTime(document.reviewedAt)}`}
        />
      )}
      {mayReview && (
        <AppButton
          icon="checkmark-done"
          label={t('markReviewed')}
          busy={review.busy}
          onPress={review.run}
        />
      )}
    </>
  )
}
