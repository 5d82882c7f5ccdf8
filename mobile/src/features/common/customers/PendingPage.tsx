import { useTranslation } from 'react-i18next'

import { EmptyView } from '../../../components/ui/EmptyView'
import { FailureView } from '../../../components/ui/FailureView'
import { LoadingView } from '../../../components/ui/LoadingView'
import { Page } from '../../../components/ui/Page'
import { describeError } from '../../../i18n/describeError'
import { ScreenBar } from '../../../navigation/ScreenBar'

type Props = { title: string; data: unknown; error: unknown; reload?: () => void }

/** A screen whose subject is still loading (undefined), has failed to, or is gone (null). */
export function PendingPage({ title, data, error, reload }: Props) {
  const { t } = useTranslation('customers')
  return (
    <Page bar={<ScreenBar title={title} />}>
      {error ? (
        <FailureView text={describeError(error)} onRetry={reload} />
      ) : data === null ? (
        <EmptyView
          icon="help-circle-outline"
          hue="neutral"
          title={t('gone.title')}
          text={t('gone.text')}
        />
      ) : (
        <LoadingView />
      )}
    </Page>
  )
}
