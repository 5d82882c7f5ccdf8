import {
  columnLabel,
  columnsOf,
  PRICE_TYPE_COLUMN,
  SKIPPED_COLUMN,
} from '@sales/domain/protocol/importColumns'
import { isSheetKind, type ImportKind, type ImportReport } from '@sales/domain/protocol/imports'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { Page } from '../../../components/ui/Page'
import { ProgressBar } from '../../../components/ui/ProgressBar'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { SelectField } from '../../../components/ui/SelectField'
import { useAction } from '../../../hooks/useAction'
import { ScreenBar } from '../../../navigation/ScreenBar'
import {
  fetchImportProgress,
  saveWorkbook,
  sendImport,
  type Upload,
} from '../../../services/api/imports'
import { pickFile } from '../../../services/device/pickFile'
import { useWorkspace } from '../../../state/session'
import { ImportCounts } from './ImportCounts'
import { ImportNotes } from './ImportNotes'

const ENCODINGS = ['windows-1251', 'windows-1252', 'utf-16le', 'ibm866']
const USUAL = 'usual'
const POLL_MS = 700

export function FileImportScreen({ kind }: { kind: ImportKind }) {
  const { t, i18n } = useTranslation('imports')
  const workspace = useWorkspace()
  const language = i18n.language === 'ru' ? 'ru' : 'en'
  const [shown, setShown] = React.useState<{
    upload: Upload
    report: ImportReport
    isStored: boolean
  }>()
  const [progress, setProgress] = React.useState(0)
  const { upload, report, isStored } =
    shown?.upload.kind === kind ? shown : ({} as Partial<NonNullable<typeof shown>>)

  const template = useAction(() =>
    saveWorkbook(workspace, `/admin/imports/${kind}/template`, { language }, kind),
  )
  const check = useAction(async (changes?: Partial<Upload>) => {
    const file = changes ? upload?.file : await pickFile()
    if (!file) return
    const next = { encoding: '', mapping: {}, ...upload, ...changes, kind, file }
    setShown({ upload: next, report: await sendImport(workspace, next, true), isStored: false })
  })
  const store = useAction(async (checked: Upload) => {
    setProgress(0)
    const poll = () =>
      fetchImportProgress(workspace).then(
        (share) => share && setProgress(share),
        () => {},
      )
    const timer = setInterval(() => void poll(), POLL_MS)
    const stored = await sendImport(workspace, checked, false).finally(() => clearInterval(timer))
    setShown({ upload: checked, report: stored, isStored: stored.errorCount === 0 })
  })

  const fields = isSheetKind(kind)
    ? Object.keys(columnsOf(kind)).map((value) => ({
        value,
        label: columnLabel(kind, value, language),
      }))
    : []
  const meanings = [
    { value: SKIPPED_COLUMN, label: t('skip') },
    ...(kind === 'prices' ? [{ value: PRICE_TYPE_COLUMN, label: t('priceTypeColumn') }] : []),
    ...fields,
  ]
  const isDoubtful = (header: string) =>
    report?.errors.some(({ code, column }) => code === 'repeated_column' && column === header)
  const unclear = (report?.columns ?? []).filter(
    ({ header, field }) =>
      header &&
      (!field || field === PRICE_TYPE_COLUMN || upload?.mapping[header] || isDoubtful(header)),
  )
  const footer = upload && report?.errorCount === 0 && !isStored && (
    <AppButton
      label={t('confirm')}
      busy={store.busy}
      disabled={check.busy}
      onPress={() => store.run(upload)}
    />
  )
  return (
    <Page bar={<ScreenBar title={t(`kind.${kind}`)} />} footer={footer || undefined}>
      <Card className="gap-3">
        {!upload && <AppText tone="muted">{t(`hint.${kind}`)}</AppText>}
        <AppButton
          kind={upload ? 'secondary' : 'main'}
          icon="document-outline"
          label={t(upload ? 'pickAnother' : 'pick')}
          busy={check.busy}
          disabled={store.busy}
          onPress={() => check.run()}
        />
        {isSheetKind(kind) && (
          <AppButton
            kind="link"
            label={t('template')}
            busy={template.busy}
            onPress={template.run}
          />
        )}
        {upload && !isStored && kind !== 'pictures' && (
          <SelectField
            label={t('encoding')}
            value={upload.encoding || USUAL}
            options={[
              { value: USUAL, label: t('usualEncoding') },
              ...ENCODINGS.map((value) => ({ value, label: value })),
            ]}
            onChange={(encoding) => check.run({ encoding: encoding === USUAL ? '' : encoding })}
          />
        )}
      </Card>
      {store.busy && <ProgressBar label={t('progress')} value={progress} />}
      {upload && report?.errorCount === 0 && (
        <ImportCounts report={report} fileName={upload.file.name} isStored={Boolean(isStored)} />
      )}
      {!isStored && unclear.length > 0 && (
        <Card className="gap-3">
          <SectionTitle title={t('columns')} />
          {unclear.map(({ header, field }, index) => (
            <SelectField
              key={index}
              label={header}
              value={field ?? SKIPPED_COLUMN}
              options={meanings}
              onChange={(meaning) =>
                check.run({ mapping: { ...upload?.mapping, [header]: meaning } })
              }
            />
          ))}
        </Card>
      )}
      {report && (
        <ImportNotes
          tone="error"
          title={t('errors', { total: report.errorCount })}
          notes={report.errors}
        />
      )}
      {report && (
        <ImportNotes
          tone="waiting"
          title={t('warnings', { total: report.warningCount })}
          notes={report.warnings}
        />
      )}
    </Page>
  )
}
