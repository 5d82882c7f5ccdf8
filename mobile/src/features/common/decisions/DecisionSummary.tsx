import { useTranslation } from 'react-i18next'

import { Card } from '../../../components/ui/Card'
import { ListRow } from '../../../components/ui/ListRow'
import { Notice } from '../../../components/ui/Notice'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { listDecisions } from '../../../storage/queries/decisions'
import { countUnassignedOrders } from '../../../storage/queries/dispatch'
import { DECISION_GROUPS } from './decisionGroups'

export function DecisionSummary() {
  const { t } = useTranslation('team')
  const { data: decisions } = useLiveQuery(listDecisions)
  const { data: unassigned = 0 } = useLiveQuery(countUnassignedOrders)
  if (!decisions) return null
  const rows = [
    ...DECISION_GROUPS.map(({ name, ...look }) => ({
      ...look,
      title: t(`decisions.${name}`),
      count: decisions[name].length,
      onPress: () => goTo('Decisions'),
    })),
    {
      icon: 'navigate-outline' as const,
      hue: 'blue' as const,
      title: t('home.unassigned'),
      count: unassigned,
      onPress: () => goTo('Dispatch'),
    },
  ].filter(({ count }) => count > 0)

  if (rows.length === 0) return <Notice tone="success" title={t('home.allClear')} />
  return (
    <Card stripe="gold" className="gap-2" testID="decision-summary">
      {rows.map(({ count, ...row }) => (
        <ListRow key={row.title} {...row} trailing={String(count)} />
      ))}
    </Card>
  )
}
