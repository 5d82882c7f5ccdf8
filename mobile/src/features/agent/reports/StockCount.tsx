import { type CountedLine } from '@sales/domain/entities/fieldwork'
import { countOneMore } from '@sales/domain/rules/survey'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { useWorkspace } from '../../../state/session'
import { findProductByScan } from '../../../storage/queries/barcodes'
import { ProductPicker } from '../../common/catalogue/ProductPicker'
import { QuantityRow } from '../../common/returns/QuantityRow'
import { ScanSheet } from '../../common/scanning/ScanSheet'

type Props = { lines: CountedLine[]; onChange: (lines: CountedLine[]) => void }

export function StockCount({ lines, onChange }: Props) {
  const { t } = useTranslation(['reports', 'fieldwork'])
  const workspace = useWorkspace()
  const [open, setOpen] = React.useState<'scanner' | 'catalogue' | null>(null)
  const close = () => setOpen(null)

  async function handleScan(text: string) {
    const product = await findProductByScan(workspace, text)
    if (!product) return { ok: false, text: t('fieldwork:scan.unknown') }
    const counted = countOneMore(lines, product, text)
    if (!counted) return { ok: false, text: t('countedBefore') }
    onChange(counted)
    const qty = counted.find(({ productId }) => productId === product.id)?.qty ?? 1
    return { ok: true, text: t('counted', { name: product.name, qty }) }
  }

  return (
    <>
      {lines.map((line) => (
        <QuantityRow
          key={line.productId}
          productId={line.productId}
          name={line.name ?? line.productId}
          note={line.unit}
          qty={line.qty}
          keepsZero
          onChange={(qty) =>
            onChange(lines.map((each) => (each === line ? { ...line, qty } : each)))
          }
          onRemove={() => onChange(lines.filter((each) => each !== line))}
        />
      ))}
      <AppButton
        small
        kind="secondary"
        icon="barcode-outline"
        label={t('fieldwork:scan.title')}
        onPress={() => setOpen('scanner')}
      />
      <AppButton
        small
        kind="secondary"
        icon="add"
        label={t('fieldwork:addProduct')}
        onPress={() => setOpen('catalogue')}
      />
      <ScanSheet visible={open === 'scanner'} onScan={handleScan} onClose={close} />
      <ProductPicker
        visible={open === 'catalogue'}
        onClose={close}
        onPick={(product) => {
          onChange(countOneMore(lines, product) ?? lines)
          close()
        }}
      />
    </>
  )
}
