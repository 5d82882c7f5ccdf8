import { TARGET_KINDS, type TargetKind } from '@sales/domain/entities/team'
import { monthOf } from '@sales/domain/rules/calendar'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AddButton } from '../../../components/ui/AddButton'
import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { SegmentedTabs } from '../../../components/ui/SegmentedTabs'
import { SelectField } from '../../../components/ui/SelectField'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useRefresh } from '../../../hooks/useRefresh'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { useCan, useWorkspace } from '../../../state/session'
import { readPlanPage } from '../../../storage/queries/plan'
import { todayIn } from '../../../storage/workspace'
import { MonthStepper } from './MonthStepper'
import { PlanLineCard, PlanTotalCard } from './PlanCards'
import { TargetEditor, type TargetSubject } from './TargetEditor'

const WHOLE_TEAM = 'team'

export function PlanScreen({ agentId: firstAgentId }: ScreenProps<'Plan'>) {
  const { t } = useTranslation(['plan', 'shell'])
  const workspace = useWorkspace()
  const manages = useCan('manageTeam')
  const administers = useCan('administer')
  const [month, setMonth] = React.useState(monthOf(todayIn(workspace)))
  const [agentId, setAgentId] = React.useState(manages ? (firstAgentId ?? null) : workspace.me.id)
  const [tab, setTab] = React.useState<TargetKind>('total')
  const [editing, setEditing] = React.useState<TargetSubject | null>(null)
  const kind = agentId && tab === 'total' ? 'product' : tab
  const { data: page, error } = useLiveQuery(readPlanPage, { agentId, month, kind })
  const edits = administers && agentId !== null

  function actionOf(id: string) {
    if (page?.kind === 'total') return () => setAgentId(id)
    return edits ? () => setEditing({ kind, refId: id }) : undefined
  }

  const upload = {
    icon: 'cloud-upload-outline',
    label: t('upload'),
    onPress: () => goTo('FileImport', { kind: 'plans' }),
  } as const

  const header = (
    <>
      <MonthStepper month={month} onChange={setMonth} />
      {manages && (
        <SelectField
          label={t('whose')}
          hint={administers && !agentId ? t('chooseAgent') : undefined}
          value={agentId ?? WHOLE_TEAM}
          onChange={(value) => setAgentId(value === WHOLE_TEAM ? null : value)}
          options={[
            { value: WHOLE_TEAM, label: t('wholeTeam') },
            ...(page?.agents ?? []).map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
      {page && (
        <PlanTotalCard
          name={t('total')}
          progress={page.total}
          onPress={edits ? () => setEditing({ kind: 'total' }) : undefined}
        />
      )}
      <SegmentedTabs
        value={kind}
        onChange={setTab}
        options={TARGET_KINDS.filter((value) => value !== 'total' || !agentId).map((value) => ({
          value,
          label: t(`tab.${value}`),
        }))}
      />
    </>
  )

  return (
    <Page
      scroll={false}
      bar={<ScreenBar title={t('shell:screen.Plan')} actions={administers ? [upload] : []} />}
      floating={edits && <AddButton label={t('add')} onPress={() => setEditing({ kind })} />}
    >
      <RecordList
        {...useRefresh()}
        items={page?.lines}
        error={error}
        header={header}
        extraData={edits}
        keyOf={({ id }) => id}
        renderItem={(line) => (
          <PlanLineCard
            name={line.name || t('unknown')}
            progress={line}
            onPress={actionOf(line.id)}
          />
        )}
        empty={{
          icon: 'trending-up-outline',
          title: t('empty.title'),
          text: t(administers ? 'empty.forAdmin' : 'empty.text'),
        }}
      />
      {editing && agentId && (
        <TargetEditor
          subject={{ ...editing, agentId, month }}
          onPick={(refId) => setEditing({ kind, refId })}
          onClose={() => setEditing(null)}
        />
      )}
    </Page>
  )
}
