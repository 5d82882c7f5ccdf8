import { goodsDue } from '@sales/domain/rules/delivery'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/ui/AppText'
import { Sheet } from '../../../components/ui/Sheet'
import type { Stop } from '../../../storage/queries/stops'
import { GoodsList } from '../../common/deliveries/GoodsList'

/** The goods that should be in the van: those of the day's stops that are still undelivered. */
export function LoadSheet({ stops, onClose }: { stops: readonly Stop[]; onClose: () => void }) {
  const { t } = useTranslation('deliveries')
  const open = stops.filter(({ isOpen }) => isOpen)
  const goods = goodsDue(open.flatMap(({ order }) => order.lines))
  return (
    <Sheet visible title={t('loadSheet')} onClose={onClose}>
      <AppText tone="muted">
        {open.length > 0 ? t('loadFor', { count: open.length }) : t('nothingToLoad')}
      </AppText>
      <GoodsList lines={goods.sort((a, b) => a.name.localeCompare(b.name))} />
    </Sheet>
  )
}
