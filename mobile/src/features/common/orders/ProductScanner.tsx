import type { OrderTarget } from './orderTarget'

/** Null while closed. With a product, only that product's mark codes are taken. */
export type ScanRequest = { productId?: string } | null

type Props = {
  request: ScanRequest
  target: OrderTarget | null
  contractId: string | null
  onClose: () => void
}

export const ProductScanner = (_: Props) => null
