import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { ListRow } from '../../../components/ui/ListRow'
import { Sheet } from '../../../components/ui/Sheet'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useCan } from '../../../state/session'
import { type ReturnDraft } from '../../../storage/commands/fieldDrafts'
import { listBoughtGoods } from '../../../storage/queries/returns'
import { ProductPicker } from '../catalogue/ProductPicker'

type Props = { draft: ReturnDraft; onPick: (productId: string) => void; onClose: () => void }

/** What the customer has bought and, for those who see prices, the rest of the catalogue. */
export function ReturnedGoodsPicker({ draft, onPick, onClose }: Props) {
  const { t } = useTranslation('fieldwork')
  const format = useFormat()
  const seesPrices = useCan('seePrices')
  const { data: bought } = useLiveQuery(listBoughtGoods, draft.customerId, draft.orderId)
  const [wantsCatalogue, setWantsCatalogue] = React.useState(false)

  if (!bought) return null
  if (seesPrices && (wantsCatalogue || bought.length === 0))
    return <ProductPicker visible onPick={({ id }) => onPick(id)} onClose={onClose} />
  return (
    <Sheet
      visible
      title={t('return.boughtBefore')}
      onClose={onClose}
      footer={
        seesPrices && (
          <AppButton
            kind="secondary"
            label={t('return.wholeCatalogue')}
            onPress={() => setWantsCatalogue(true)}
          />
        )
      }
    >
      {bought.length === 0 && (
        <ListRow title={t('return.nothingBought')} subtitle={t('return.nothingBoughtText')} />
      )}
      {bought.map(({ productId, name, price }) => (
        <ListRow
          key={productId}
          title={name}
          subtitle={format.money(price)}
          onPress={() => onPick(productId)}
        />
      ))}
    </Sheet>
  )
}
