import type { Row } from '@sales/domain/entities/registry'
import { changedDetails, DETAIL_FIELDS, detailsOf } from '@sales/domain/rules/proposals'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { LabelValue } from '../../../components/ui/LabelValue'
import { Notice } from '../../../components/ui/Notice'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { listLikelyDuplicates } from '../../../storage/queries/proposals'
import { DuplicateNotices } from './DuplicateNotices'
import { useCustomerWords } from './useCustomerWords'

type Props = { document: Row<'customerProposals'> }

export function ProposalDetails({ document }: Props) {
  const { t } = useTranslation('customers')
  const words = useCustomerWords()
  const { taxId, contacts, customerId, detailsBefore, flags, status } = document
  const { data: duplicates } = useLiveQuery(listLikelyDuplicates, { taxId, contacts }, customerId)
  const before = detailsBefore && detailsOf(detailsBefore)
  const fields = before
    ? changedDetails(before, document)
    : DETAIL_FIELDS.filter((field) => words.detail(field, document))
  const isAwaited = !before && status !== 'accepted'
  return (
    <>
      {isAwaited && duplicates && <DuplicateNotices duplicates={duplicates} />}
      {isAwaited && duplicates?.length === 0 && flags.includes('likely_duplicate') && (
        <Notice
          tone="waiting"
          title={t('duplicate.elsewhere')}
          text={t('duplicate.elsewhereText')}
        />
      )}
      <Card className="gap-3">
        <SectionTitle
          icon="storefront-outline"
          title={t(before ? 'proposal.correction' : 'newCustomer')}
        />
        {fields.map((field) => (
          <View key={field}>
            <LabelValue label={t(`field.${field}`)} value={words.detail(field, document) || '—'} />
            {before && (
              <AppText variant="label">
                {t('proposal.was', { value: words.detail(field, before) || '—' })}
              </AppText>
            )}
          </View>
        ))}
      </Card>
      {!isAwaited && (
        <AppButton
          kind="secondary"
          icon="storefront-outline"
          label={t('proposal.openCard')}
          onPress={() => goTo('Customer', { id: customerId })}
        />
      )}
    </>
  )
}
