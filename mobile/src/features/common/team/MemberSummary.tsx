import { useTranslation } from 'react-i18next'

import { FigureTile } from '../../../components/ui/FigureTile'
import { HeroCard } from '../../../components/ui/HeroCard'
import { TileGrid } from '../../../components/ui/TileGrid'
import { useFormat } from '../../../hooks/useFormat'
import { useWideLayout } from '../../../hooks/useWideLayout'
import { goTo } from '../../../navigation/navigator'
import type { MemberDay } from '../../../storage/queries/teamDay'
import { ConcernTags } from './ConcernTags'
import { useMemberWording } from './memberWording'

export function MemberSummary({ member }: { member: MemberDay }) {
  const { t } = useTranslation(['team', 'common'])
  const format = useFormat()
  const wide = useWideLayout()
  const wording = useMemberWording(member)
  const { id, delivers } = member
  return (
    <>
      <HeroCard
        avatar={member.name}
        title={wording.shift}
        subtitle={`${t(`common:role.${member.role}`)} · ${wording.contact}`}
      >
        {member.concerns.length > 0 && <ConcernTags concerns={member.concerns} />}
      </HeroCard>
      <TileGrid columns={wide && !delivers ? 4 : 2}>
        <FigureTile
          icon={delivers ? 'car-outline' : 'walk-outline'}
          hue="blue"
          label={wording.callsLabel}
          value={wording.calls}
        />
        {!delivers && (
          <FigureTile
            icon="cart-outline"
            label={t('figures.salesToday')}
            value={format.money(member.sales)}
          />
        )}
        <FigureTile
          icon="wallet-outline"
          hue="emerald"
          label={t('figures.cashOnHand')}
          value={format.money(member.cash)}
          onPress={() => goTo('Cash', { userId: id })}
          testID="member-cash"
        />
        {!delivers && (
          <FigureTile
            icon="trending-up-outline"
            hue="violet"
            label={t('figures.plan')}
            value={wording.plan}
            onPress={() => goTo('Plan', { agentId: id })}
          />
        )}
      </TileGrid>
    </>
  )
}
