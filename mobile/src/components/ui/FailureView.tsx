import { useTranslation } from 'react-i18next'

import { EmptyView } from './EmptyView'

type Props = { text?: string; onRetry?: () => void }

export function FailureView({ text, onRetry }: Props) {
  const { t } = useTranslation()
  return (
    <EmptyView
      icon="alert-circle-outline"
      hue="error"
      title={t('loadFailed.title')}
      text={text ?? t('loadFailed.text')}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  )
}
