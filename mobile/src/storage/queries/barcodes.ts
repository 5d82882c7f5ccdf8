import type { Row } from '@sales/domain/entities/registry'
import { barcodeKeys, matchesBarcodes, MAX_MARK_CODE_LENGTH } from '@sales/domain/rules/marking'

import type { Workspace } from '../workspace'
import { matchesSearch } from './matching'

/** The product that an EAN, a UPC, a marked unit's DataMatrix or a company's own code names. */
export async function findProductByScan(
  { db }: Workspace,
  scanned: string,
): Promise<Row<'products'> | undefined> {
  if (scanned.length > MAX_MARK_CODE_LENGTH) return undefined
  // The search text narrows it down, whatever zeros the stored barcode is padded with.
  const needles = [scanned, ...barcodeKeys(scanned)]
    .map((key) => key.trim().replace(/^0+/, ''))
    .filter(Boolean)
  const candidates = await db
    .selectFrom('products')
    .selectAll()
    .where((eb) => eb.or(needles.map((needle) => matchesSearch(needle))))
    .execute()
  return candidates.find(({ barcodes }) => matchesBarcodes(scanned, barcodes))
}
