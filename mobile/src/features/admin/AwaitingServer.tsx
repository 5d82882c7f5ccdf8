import { FailureView } from '../../components/ui/FailureView'
import { LoadingView } from '../../components/ui/LoadingView'
import { Page } from '../../components/ui/Page'
import type { Loaded } from '../../hooks/useLiveQuery'
import { describeError } from '../../i18n/describeError'
import { ScreenBar } from '../../navigation/ScreenBar'

type Props = { title: string; query: Loaded<unknown> & { reload: () => void } }

/** Stands in for a screen until the server has answered. */
export function AwaitingServer({ title, query: { error, reload } }: Props) {
  return (
    <Page bar={<ScreenBar title={title} />}>
      {error ? <FailureView text={describeError(error)} onRetry={reload} /> : <LoadingView />}
    </Page>
  )
}
