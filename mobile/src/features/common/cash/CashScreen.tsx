import { sumMoney } from '@sales/domain/rules/money'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { FittedFigure } from '../../../components/ui/FittedFigure'
import { HeroCard } from '../../../components/ui/HeroCard'
import { Page } from '../../../components/ui/Page'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useRefresh } from '../../../hooks/useRefresh'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useCan, useWorkspace } from '../../../state/session'
import { cashAccount } from '../../../storage/queries/cash'
import { PendingPage } from '../PendingPage'
import { DaySummary } from './DaySummary'
import { HandInSheet } from './HandInSheet'
import { SettlementList } from './SettlementList'
import { UnbackedCash } from './UnbackedCash'

/** One's own cash or, for a manager, a team member's, with the means to take it in. */
export function CashScreen(props: { userId?: string }) {
  const { t } = useTranslation('payments')
  const format = useFormat()
  const { me } = useWorkspace()
  const userId = props.userId ?? me.id
  const settles = useCan('manageTeam') && userId !== me.id
  const refresh = useRefresh()
  const { data: account, error } = useLiveQuery(cashAccount, userId)
  const [isHandingIn, setHandingIn] = React.useState(false)

  if (!account) return <PendingPage title={t('cash')} data={account} error={error} />

  const { onHand, unsent, unbacked } = account
  const unbackedTotal = sumMoney(unbacked.map(({ amount }) => amount))
  const notes = [
    unsent > 0 && t('unsentPart', { amount: format.money(unsent) }),
    unbackedTotal > 0 && t('unbackedPart', { amount: format.money(unbackedTotal) }),
    onHand < 0 && t('ahead'),
    onHand > 0 && !settles && t('handInHint'),
  ].filter((note) => note !== false)

  return (
    <Page
      bar={<ScreenBar title={t('cash')} />}
      {...refresh}
      footer={
        settles && (
          <AppButton icon="wallet-outline" label={t('takeIn')} onPress={() => setHandingIn(true)} />
        )
      }
    >
      <HeroCard kind="red" icon="wallet-outline" title={t('onHand')} subtitle={account.name}>
        <FittedFigure value={format.money(onHand)} testID="on-hand" />
        {notes.map((note) => (
          <AppText key={note} variant="label">
            {note}
          </AppText>
        ))}
      </HeroCard>
      <UnbackedCash takings={unbacked} canWriteOff={settles} />
      <DaySummary userId={userId} />
      <SettlementList settlements={account.settlements} />
      {isHandingIn && (
        <HandInSheet userId={userId} expected={onHand} onClose={() => setHandingIn(false)} />
      )}
    </Page>
  )
}
