import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { Card } from '../../../components/ui/Card'
import { Divider } from '../../../components/ui/Divider'
import { LabelValue } from '../../../components/ui/LabelValue'
import { ListRow } from '../../../components/ui/ListRow'
import { Notice } from '../../../components/ui/Notice'
import { goTo } from '../../../navigation/navigator'
import { canOpenMaps, dialPhone, openInMaps } from '../../../services/device/outsideApps'
import { useCan } from '../../../state/session'
import type { CustomerCard } from '../../../storage/queries/customerCard'
import { AssignAgentsSheet } from '../team/AssignAgentsSheet'
import { leaveFor } from '../visits/leaveFor'
import { NotesCard } from './NotesCard'
import { useCustomerWords } from './useCustomerWords'

export function DetailsSection({ card: { customer, agentNames } }: { card: CustomerCard }) {
  const { t } = useTranslation('customers')
  const words = useCustomerWords()
  const proposes = useCan('proposeCustomers')
  const administers = useCan('administer')
  const managesTeam = useCan('manageTeam')
  const [assigning, setAssigning] = React.useState(false)
  const { id, contacts, agentIds } = customer
  const place = customer.address || words.detail('geo', customer)
  const unseen = agentIds.length - agentNames.length
  const agents = [...agentNames, ...(unseen > 0 ? [t('otherAgents', { count: unseen })] : [])]

  return (
    <>
      <Card className="gap-3">
        {contacts.map(({ name, phone }, index) => (
          <ListRow
            key={index}
            icon="call-outline"
            hue="emerald"
            title={phone || name}
            subtitle={phone && name}
            accessibilityLabel={t('call', { whom: `${name} ${phone}`.trim() })}
            onPress={phone ? () => leaveFor(dialPhone(phone)) : undefined}
          />
        ))}
        {!!place && (
          <ListRow
            icon="location-outline"
            hue="blue"
            title={place}
            subtitle={canOpenMaps ? t('openInMaps') : null}
            onPress={canOpenMaps ? () => leaveFor(openInMaps(customer)) : undefined}
          />
        )}
        {(contacts.length > 0 || !!place) && <Divider />}
        {(['taxId', 'category', 'visitDays'] as const).map((field) => (
          <LabelValue
            key={field}
            inline
            label={t(`field.${field}`)}
            value={words.detail(field, customer) || '—'}
          />
        ))}
        <LabelValue inline label={t('field.agentIds')} value={agents.join(', ') || '—'} />
        {managesTeam && (
          <AppButton
            kind="secondary"
            small
            icon="person-add-outline"
            label={t('action.assign')}
            onPress={() => setAssigning(true)}
          />
        )}
        {proposes && (
          <AppButton
            kind="secondary"
            small
            icon="create-outline"
            label={t('proposal.correct')}
            onPress={() => goTo('CustomerProposal', { customerId: id })}
          />
        )}
        {administers && customer.source === 'app' && (
          <AppButton
            kind="secondary"
            small
            icon="create-outline"
            label={t('editCustomer')}
            onPress={() => goTo('CustomerEditor', { id })}
          />
        )}
        {managesTeam && (
          <AppButton
            kind="secondary"
            small
            icon="time-outline"
            label={t('changes.title')}
            onPress={() => goTo('CustomerChanges', { id })}
          />
        )}
      </Card>
      {administers && customer.source === 'backOffice' && (
        <Notice
          tone="neutral"
          icon="lock-closed-outline"
          title={t('fromBackOffice')}
          text={t('readOnlyText')}
        />
      )}
      <NotesCard customerId={id} />
      {managesTeam && (
        <AssignAgentsSheet
          customerIds={[id]}
          visible={assigning}
          onClose={() => setAssigning(false)}
        />
      )}
    </>
  )
}
