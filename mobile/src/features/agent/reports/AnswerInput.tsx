import {
  MAX_ANSWER_LENGTH,
  type Answer,
  type CountedLine,
  type Question,
} from '@sales/domain/entities/fieldwork'
import { countedLinesIn, countOneMore, photosIn, readTypedAnswer } from '@sales/domain/rules/survey'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { FilterChips } from '../../../components/ui/FilterChips'
import { Input } from '../../../components/ui/Input'
import { useWorkspace } from '../../../state/session'
import { findProductByScan } from '../../../storage/queries/barcodes'
import { ProductPicker } from '../../common/catalogue/ProductPicker'
import { PhotoInput } from '../../common/photos/PhotoInput'
import { QuantityRow } from '../../common/returns/QuantityRow'
import { ScanSheet } from '../../common/scanning/ScanSheet'

type CountProps = { lines: CountedLine[]; onChange: (lines: CountedLine[]) => void }

function StockCount({ lines, onChange }: CountProps) {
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

type Props = {
  question: Question
  value: Answer['value']
  onChange: (value: Answer['value']) => void
}

export function AnswerInput({ question: { kind, text }, value, onChange }: Props) {
  const { t } = useTranslation(['reports', 'common'])
  if (kind === 'photo') return <PhotoInput gallery value={photosIn(value)} onChange={onChange} />
  if (kind === 'stockCount') return <StockCount lines={countedLinesIn(value)} onChange={onChange} />
  if (kind === 'bool') {
    const options = (['yes', 'no'] as const).map((word) => ({
      value: word,
      label: t(`common:${word}`),
    }))
    return (
      <FilterChips
        options={options}
        value={value === null ? null : value ? 'yes' : 'no'}
        onChange={(word) => onChange(word === 'yes')}
      />
    )
  }
  // The decimal keypad of iOS has no minus.
  const numberKeys = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'
  return (
    <Input
      label={t('yourAnswer')}
      aria-label={text}
      multiline={kind === 'text'}
      maxLength={MAX_ANSWER_LENGTH}
      keyboardType={kind === 'number' ? numberKeys : 'default'}
      defaultValue={String(value ?? '')}
      onChangeText={(typed) => onChange(kind === 'number' ? readTypedAnswer(typed) : typed)}
    />
  )
}
