import { useTranslation } from 'react-i18next'

import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'
import { useWorkspace } from '../../../state/session'
import { addScannedUnit } from '../../../storage/commands/orderLines'
import { findProductByScan } from '../../../storage/queries/barcodes'
import { ScanSheet, type ScanMessage } from '../scanning/ScanSheet'
import type { OrderTarget } from './orderTarget'

/** Null while closed. With a product, only that product's mark codes are taken. */
export type ScanRequest = { productId?: string } | null

type Props = {
  request: ScanRequest
  target: OrderTarget | null
  contractId: string | null
  onClose: () => void
}

/** Each scan adds one unit to the order; with no order to add to, it opens the product. */
export function ProductScanner({ request, target, contractId, onClose }: Props) {
  const { t } = useTranslation(['orders', 'catalogue'])
  const format = useFormat()
  const workspace = useWorkspace()

  async function handleScan(text: string): Promise<ScanMessage | void> {
    const productId = request?.productId ?? (await findProductByScan(workspace, text))?.id
    if (!productId) return { ok: false, text: t('catalogue:unknownCode') }
    if (!target) {
      onClose()
      return goTo('Product', { id: productId, contractId: contractId ?? undefined })
    }
    const line = await target.change((inner, id) => addScannedUnit(inner, id, productId, text))
    if (!line) return
    const quantity = format.quantity(line.qty, line.unit)
    return { ok: true, text: t('scanned', { name: line.name, quantity }) }
  }

  return <ScanSheet visible={request !== null} onScan={handleScan} onClose={onClose} />
}
