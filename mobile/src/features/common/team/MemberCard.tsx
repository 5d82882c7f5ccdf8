import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Avatar } from '../../../components/ui/Avatar'
import { LabelValue } from '../../../components/ui/LabelValue'
import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'
import type { MemberDay } from '../../../storage/queries/teamDay'
import { ListedCard } from '../ListedCard'
import { ConcernTags } from './ConcernTags'
import { CONCERN_TONES, isOnShift, useMemberWording } from './memberWording'

export function MemberCard({ member }: { member: MemberDay }) {
  const { t } = useTranslation('team')
  const format = useFormat()
  const wording = useMemberWording(member)
  const [concern] = member.concerns
  const onShift = isOnShift(member)
  return (
    <ListedCard
      id={member.id}
      stripe={concern ? CONCERN_TONES[concern] : onShift ? 'success' : 'idle'}
      onPress={() => goTo('Member', { id: member.id })}
      className="grow gap-2.5"
      testID="member"
    >
      <View className="flex-row items-center gap-3">
        <Avatar name={member.name} hue={member.delivers ? 'blue' : 'brand'} online={onShift} />
        <View className="flex-1">
          <AppText variant="subheading" numberOfLines={2}>
            {member.name}
          </AppText>
          <AppText variant="label" tone={onShift ? 'success' : 'muted'}>
            {wording.shift}
          </AppText>
          <AppText variant="label">{wording.contact}</AppText>
        </View>
        {!member.delivers && (
          <LabelValue large align="right" label={t('figures.plan')} value={wording.plan} />
        )}
      </View>
      <ConcernTags concerns={member.concerns} />
      <View className="mt-auto flex-row flex-wrap gap-x-3 gap-y-1 border-t border-line-soft pt-2.5">
        <LabelValue className="min-w-14" label={wording.callsLabel} value={wording.calls} />
        {!member.delivers && (
          <LabelValue label={t('figures.sales')} value={format.amount(member.sales)} />
        )}
        <LabelValue
          className="grow"
          align="right"
          label={t('figures.cash')}
          value={format.amount(member.cash)}
        />
      </View>
    </ListedCard>
  )
}
