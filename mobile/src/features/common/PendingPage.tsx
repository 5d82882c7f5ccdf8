import { useTranslation } from 'react-i18next'

import { EmptyView, type EmptyProps } from '../../components/ui/EmptyView'
import { FailureView } from '../../components/ui/FailureView'
import { LoadingView } from '../../components/ui/LoadingView'
import { Page } from '../../components/ui/Page'
import { describeError } from '../../i18n/describeError'
import { ScreenBar } from '../../navigation/ScreenBar'

type Props = {
  title: string
  data: unknown
  error: unknown
  reload?: () => void
  gone?: EmptyProps
}

/** A screen whose subject is still loading (undefined), has failed to, or is gone (null). */
export function PendingPage({ title, data, error, reload, gone }: Props) {
  const { t } = useTranslation()
  return (
    <Page bar={<ScreenBar title={title} />}>
      {error ? (
        <FailureView text={describeError(error)} onRetry={reload} />
      ) : data === null ? (
        <EmptyView
          hue="neutral"
          {...(gone ?? {
            icon: 'help-circle-outline',
            title: t('gone.title'),
            text: t('gone.text'),
          })}
        />
      ) : (
        <LoadingView />
      )}
    </Page>
  )
}
