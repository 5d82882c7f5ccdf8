import { useTranslation } from 'react-i18next'

import { Card } from '../../../components/ui/Card'
import { ListRow } from '../../../components/ui/ListRow'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { lastSyncTime } from '../../../storage/queries/syncState'
import { findSetupProgress } from '../../../storage/queries/users'

const STEPS = [
  { step: 'users', icon: 'person-add-outline', open: () => goTo('UserEditor') },
  { step: 'products', icon: 'cube-outline', open: () => goTo('Imports') },
  { step: 'customers', icon: 'storefront-outline', open: () => goTo('Imports') },
] as const

/** Leads a new organisation's admin to its first working day, and then goes away. */
export function SetupCard() {
  const { t } = useTranslation('admin')
  const { data: done } = useLiveQuery(findSetupProgress)
  const { data: syncedAt } = useLiveQuery(lastSyncTime)
  if (!syncedAt || !done || STEPS.every(({ step }) => done[step])) return null
  return (
    <Card className="gap-3">
      <SectionTitle icon="flag-outline" title={t('home.setup')} />
      {STEPS.map(({ step, icon, open }) => (
        <ListRow
          key={step}
          icon={done[step] ? 'checkmark-circle' : icon}
          hue={done[step] ? 'success' : 'indigo'}
          title={t(`home.step.${step}`)}
          subtitle={done[step] ? null : t(`home.stepNote.${step}`)}
          onPress={open}
        />
      ))}
    </Card>
  )
}
