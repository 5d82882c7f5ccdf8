import { useTranslation } from 'react-i18next'

import { LabelValue } from '../../../components/ui/LabelValue'
import { Notice } from '../../../components/ui/Notice'
import { Page } from '../../../components/ui/Page'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { shareFile } from '../../../services/device/shareFile'
import { useWorkspace } from '../../../state/session'
import type { Offer } from '../../../storage/queries/catalogue'
import { findCustomerCard } from '../../../storage/queries/customerCard'
import { OfferList } from '../catalogue/OfferList'
import { OfferRow } from '../catalogue/OfferRow'
import { usePriceReason } from '../catalogue/PriceReason'
import { volumeTiers } from '../catalogue/volumeTiers'
import { PendingPage } from '../PendingPage'
import { priceListFile } from './customerFiles'
import { useCustomerWords } from './useCustomerWords'

function PriceRow({ offer, contractId }: { offer: Offer; contractId: string }) {
  const format = useFormat()
  const reasonOf = usePriceReason()
  const tiers = volumeTiers(offer)
  return (
    <OfferRow offer={offer} onPress={() => goTo('Product', { id: offer.id, contractId })}>
      {tiers.map(({ minQty, quote }) => (
        <LabelValue
          key={minQty}
          inline
          tone="success"
          className="rounded-lg bg-success-wash px-2.5 py-1.5"
          label={reasonOf(offer, quote)}
          value={format.money(quote.price)}
        />
      ))}
    </OfferRow>
  )
}

export function PriceListScreen({ customerId, contractId }: ScreenProps<'PriceList'>) {
  const { t } = useTranslation('customers')
  const workspace = useWorkspace()
  const format = useFormat()
  const words = useCustomerWords()
  const reasonOf = usePriceReason()
  const { data: card, error } = useLiveQuery(findCustomerCard, customerId)
  const contract = card?.contracts.find(({ id }) => id === contractId)
  const share = useAction(async () => {
    if (card)
      await shareFile(await priceListFile(workspace, card, format, { contractId, reasonOf }))
  })
  if (!card || !contract)
    return <PendingPage title={t('priceList.title')} data={card && null} error={error} />

  return (
    <Page
      scroll={false}
      bar={
        <ScreenBar
          title={t('priceList.title')}
          actions={[
            {
              icon: 'share-outline',
              label: t('priceList.share'),
              disabled: share.busy,
              onPress: share.run,
            },
          ]}
        />
      }
    >
      <OfferList
        contractId={contractId}
        header={
          <Notice
            icon="pricetags-outline"
            title={card.customer.name}
            text={`${words.prices(contract)} · ${t('contractNumber', contract)}`}
          />
        }
        renderOffer={(offer) => <PriceRow offer={offer} contractId={contractId} />}
      />
    </Page>
  )
}
