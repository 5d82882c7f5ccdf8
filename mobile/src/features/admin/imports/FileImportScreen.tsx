import { isSheetKind, type ImportKind, type ImportReport } from '@sales/domain/protocol/imports'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { Notice } from '../../../components/ui/Notice'
import { Page } from '../../../components/ui/Page'
import { SelectField } from '../../../components/ui/SelectField'
import { useAction } from '../../../hooks/useAction'
import { toLanguage } from '../../../i18n/i18n'
import { ScreenBar } from '../../../navigation/ScreenBar'
import {
  fetchImportProgress,
  saveWorkbook,
  sendImport,
  type Upload,
} from '../../../services/api/imports'
import { pickFile } from '../../../services/device/pickFile'
import { useWorkspace } from '../../../state/session'
import { ColumnMeanings } from './ColumnMeanings'
import { columnName } from './columnName'
import { ImportCounts } from './ImportCounts'
import { ImportNotes } from './ImportNotes'

const ENCODINGS = ['windows-1251', 'windows-1252', 'utf-16le', 'ibm866']
const USUAL = 'usual'
const POLL_MS = 700

export function FileImportScreen({ kind }: { kind: ImportKind }) {
  const { t, i18n } = useTranslation('imports')
  const workspace = useWorkspace()
  const [shown, setShown] = React.useState<{
    upload: Upload
    report: ImportReport
    isStored: boolean
  }>()
  const [progress, setProgress] = React.useState(0)
  const { upload, report, isStored = false } = shown ?? {}

  const template = useAction(() =>
    saveWorkbook(workspace, `/admin/imports/${kind}/template`, { language: i18n.language }, kind),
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

  const nameColumn = (column: string) =>
    columnName(column, kind, report?.columns ?? [], toLanguage(i18n.language))
  const isOpen = !isStored && !store.busy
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
        {upload && isOpen && (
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
      {upload && !!report?.errorCount && (
        <Notice tone="error" title={t('refused')} text={upload.file.name} />
      )}
      {upload && report?.errorCount === 0 && (
        <ImportCounts
          report={report}
          fileName={upload.file.name}
          isStored={isStored}
          progress={store.busy ? progress : null}
        />
      )}
      {upload && report && isOpen && (
        <ColumnMeanings
          upload={upload}
          report={report}
          onChange={(mapping) => check.run({ mapping })}
        />
      )}
      {report && (
        <ImportNotes
          tone="error"
          title={t('errors', { total: report.errorCount })}
          notes={report.errors}
          nameColumn={nameColumn}
        />
      )}
      {report && (
        <ImportNotes
          tone="waiting"
          title={t('warnings', { total: report.warningCount })}
          notes={report.warnings}
          nameColumn={nameColumn}
        />
      )}
    </Page>
  )
}
