import type { Progress } from '@sales/domain/rules/plan'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { LabelValue } from '../../../components/ui/LabelValue'
import { ProgressBar } from '../../../components/ui/ProgressBar'
import { useFormat } from '../../../hooks/useFormat'

type Props = { name: string; progress: Progress; onPress?: () => void }

function Heading({ name, progress, large = false }: Props & { large?: boolean }) {
  const { t } = useTranslation('plan')
  const format = useFormat()
  const { target, actual, pending, percent } = progress
  const isReached = percent !== null && percent >= 100
  return (
    <>
      <View className="flex-row items-center gap-3">
        <AppText variant={large ? 'heading' : 'strong'} numberOfLines={4} className="flex-1">
          {name}
        </AppText>
        {percent === null ? (
          <AppText variant="label">{t('noTarget')}</AppText>
        ) : (
          <AppText variant={large ? 'display' : 'subheading'} tone={isReached ? 'success' : 'main'}>
            {format.percent(percent)}
          </AppText>
        )}
      </View>
      {!!target && (
        <ProgressBar
          label={t('progressOf', { name })}
          value={actual / target}
          pending={pending / target}
          hue={isReached ? 'success' : 'brand'}
        />
      )}
    </>
  )
}

export function PlanTotalCard({ name, progress, onPress }: Props) {
  const { t } = useTranslation('plan')
  const { money } = useFormat()
  const { target, actual, pending } = progress
  return (
    <Card className="gap-2" testID="plan-total">
      <Heading large name={name} progress={progress} />
      {target !== null && <LabelValue inline label={t('target')} value={money(target)} />}
      <LabelValue inline label={t('actual')} value={money(actual)} />
      {pending > 0 && <LabelValue inline label={t('pending')} value={money(pending)} />}
      {!!target && target > actual && (
        <LabelValue inline label={t('left')} value={money(target - actual)} />
      )}
      {onPress && <AppButton kind="secondary" small label={t('set')} onPress={onPress} />}
    </Card>
  )
}

export function PlanLineCard({ name, progress, onPress }: Props) {
  const { t } = useTranslation('plan')
  const { money } = useFormat()
  const { target, actual, pending } = progress
  return (
    <Card className="gap-2" onPress={onPress} testID="plan-line">
      <Heading name={name} progress={progress} />
      <AppText>
        {target === null
          ? money(actual)
          : t('ofTarget', { actual: money(actual), target: money(target) })}
      </AppText>
      {pending > 0 && (
        <AppText variant="label">{t('plusPending', { amount: money(pending) })}</AppText>
      )}
    </Card>
  )
}
