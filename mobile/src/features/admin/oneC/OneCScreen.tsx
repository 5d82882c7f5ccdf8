import type { OneCReport, OneCState } from '@sales/domain/protocol/oneC'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { LabelValue } from '../../../components/ui/LabelValue'
import { Notice } from '../../../components/ui/Notice'
import { Page } from '../../../components/ui/Page'
import { RevealedSection } from '../../../components/ui/RevealedSection'
import { usePolling } from '../../../hooks/usePolling'
import { useServerQuery } from '../../../hooks/useServerQuery'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { fetchOneC } from '../../../services/api/oneC'
import { useWorkspace } from '../../../state/session'
import { PendingPage } from '../../common/PendingPage'
import { AccessFields } from './AccessFields'
import { ConnectionState } from './ConnectionState'
import { DefaultFields } from './DefaultFields'
import { useOneCForm } from './useOneCForm'

const REFRESH_MS = 5000

function TestResult({ missing }: Pick<OneCReport, 'missing'>) {
  const { t } = useTranslation('oneC')
  if (missing.length === 0) return <Notice tone="success" title={t('passed')} />
  return (
    <Notice tone="error" title={t('missing')} text={t('missingText')}>
      {missing.map(({ set, fields }) => (
        <LabelValue key={set} label={set} value={fields.join(', ') || t('wholeSet')} />
      ))}
    </Notice>
  )
}

function ConnectionPage({ state, reload }: { state: OneCState; reload: () => void }) {
  const { t } = useTranslation(['oneC', 'common', 'shell'])
  const { backOffice } = useWorkspace().organisation
  const { control, report, test, save } = useOneCForm(state.settings, reload)
  const hasPassed = report?.missing.length === 0
  return (
    <Page
      bar={<ScreenBar title={t('shell:screen.OneC')} />}
      footer={
        hasPassed && (
          <AppButton label={t('common:save')} busy={save.busy} onPress={() => void save.run()} />
        )
      }
    >
      {backOffice === 'none' ? (
        <Notice tone="waiting" title={t('noBackOffice')} text={t('noBackOfficeText')} />
      ) : state.settings ? (
        <ConnectionState state={state} onChanged={reload} />
      ) : (
        <Notice title={t('intro')} text={t('introText')} />
      )}
      <AccessFields control={control} hasPassword={state.settings !== null} />
      <AppButton
        kind={hasPassed ? 'secondary' : 'main'}
        label={t('test')}
        busy={test.busy}
        onPress={() => void test.run()}
      />
      {report && (
        <RevealedSection cue={report}>
          <TestResult missing={report.missing} />
          {hasPassed && <DefaultFields control={control} choices={report.choices} />}
        </RevealedSection>
      )}
    </Page>
  )
}

export function OneCScreen() {
  const { t } = useTranslation('shell')
  const query = useServerQuery(fetchOneC)
  const { data, reload } = query
  usePolling(reload, data?.settings ? REFRESH_MS : null)
  if (!data) return <PendingPage title={t('screen.OneC')} {...query} />
  return <ConnectionPage state={data} reload={reload} />
}
