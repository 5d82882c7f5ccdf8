import {
  columnLabel,
  meaningsOf,
  PRICE_TYPE_COLUMN,
  SKIPPED_COLUMN,
} from '@sales/domain/protocol/importColumns'
import { isSheetKind, type ImportReport } from '@sales/domain/protocol/imports'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { SelectField } from '../../../components/ui/SelectField'
import { toLanguage } from '../../../i18n/i18n'
import type { Upload } from '../../../services/api/imports'

type Props = {
  upload: Upload
  report: ImportReport
  onChange: (mapping: Upload['mapping']) => void
}

/** Asks what each column holds whose header the server could not place. */
export function ColumnMeanings({ upload: { kind, mapping }, report, onChange }: Props) {
  const { t, i18n } = useTranslation('imports')
  const language = toLanguage(i18n.language)
  if (!isSheetKind(kind)) return null
  const ownLabels: Record<string, string> = {
    [SKIPPED_COLUMN]: t('skip'),
    [PRICE_TYPE_COLUMN]: t('priceTypeColumn'),
  }
  const meanings = meaningsOf(kind).map((value) => ({
    value,
    label: ownLabels[value] ?? columnLabel(kind, value, language),
  }))
  const isDoubtful = (header: string) =>
    report.errors.some(({ code, column }) => code === 'repeated_column' && column === header)
  const unclear = (report.columns ?? []).filter(
    ({ header, field }) =>
      header && (!field || field === PRICE_TYPE_COLUMN || mapping[header] || isDoubtful(header)),
  )
  if (unclear.length === 0) return null
  return (
    <Card className="gap-3">
      <SectionTitle title={t('columns')} />
      <AppText tone="muted">{t('columnsHint')}</AppText>
      {unclear.map(({ header, field }, index) => (
        <SelectField
          key={index}
          label={header}
          value={field ?? SKIPPED_COLUMN}
          options={meanings}
          onChange={(meaning) => onChange({ ...mapping, [header]: meaning })}
        />
      ))}
    </Card>
  )
}
