import { Refusal } from '@sales/domain/protocol/refusal'
import { CODE_PAGE_CHOICES, CODE_PAGES, DEFAULT_CODE_PAGE } from '@sales/domain/receipt/codePages'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { Card } from '../../../components/ui/Card'
import { ListRow } from '../../../components/ui/ListRow'
import { Notice } from '../../../components/ui/Notice'
import { Page } from '../../../components/ui/Page'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { SelectField } from '../../../components/ui/SelectField'
import { useAction } from '../../../hooks/useAction'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { scanForPrinters } from '../../../services/device/printer'
import type { FoundPrinter } from '../../../services/device/printerTypes'
import { printTestReceipt } from '../../../services/printing/receipts'
import { useWorkspace } from '../../../state/session'
import {
  readPrinterChoice,
  writePrinterChoice,
  type PrinterChoice,
} from '../../../storage/printerChoice'
import { AccessDeniedNotice } from '../scanning/AccessDeniedNotice'
import { usePrinting } from './usePrinting'

export function PrinterScreen() {
  const { t } = useTranslation(['printing', 'shell'])
  const workspace = useWorkspace()
  const { preferences } = workspace
  const test = usePrinting((job) => printTestReceipt(workspace, job))
  const [printer, setPrinter] = React.useState<PrinterChoice | null>()
  const [found, setFound] = React.useState<FoundPrinter[] | null>(null)
  const search = React.useRef<AbortController>(null)
  React.useEffect(() => {
    void readPrinterChoice(preferences).then(setPrinter)
    return () => search.current?.abort()
  }, [preferences])

  const choose = useAction(async (choice: PrinterChoice | null) => {
    search.current?.abort()
    await writePrinterChoice(preferences, choice)
    setPrinter(choice)
    setFound(null)
  })
  const find = useAction(async () => {
    search.current = new AbortController()
    setFound([])
    const add = (device: FoundPrinter) =>
      setFound((known) => known && [...known.filter(({ id }) => id !== device.id), device])
    const result = await scanForPrinters(add, search.current.signal).finally(test.recheck)
    if (!result.ok) throw new Refusal(`printer_${result.reason}`, 'The search failed')
  })

  const bar = <ScreenBar title={t('shell:screen.Printer')} />
  if (test.access === 'denied')
    return (
      <Page bar={bar}>
        <AccessDeniedNotice to="bluetooth" />
      </Page>
    )
  return (
    <Page bar={bar}>
      {printer === null && <Notice icon="print-outline" title={t('none')} text={t('noneText')} />}
      {printer && (
        <Card className="gap-3">
          <ListRow icon="print-outline" hue="success" title={printer.name} subtitle={t('paired')} />
          <SelectField
            label={t('codePage')}
            hint={t('codePageHint')}
            value={printer.codePage}
            options={CODE_PAGE_CHOICES.map((value, at) => ({
              value,
              label: `${at + 1}. ${CODE_PAGES[value].charset} (${CODE_PAGES[value].printers})`,
            }))}
            onChange={(codePage) => choose.run({ ...printer, codePage })}
          />
          <AppButton label={t('test')} busy={test.busy} onPress={test.print} />
          <AppButton kind="destructive" label={t('forget')} onPress={() => choose.run(null)} />
        </Card>
      )}
      <AppButton
        kind={printer ? 'secondary' : 'main'}
        icon="bluetooth"
        label={t(find.busy ? 'searching' : 'find')}
        busy={find.busy}
        onPress={find.run}
      />
      {found?.length === 0 && !find.busy && (
        <Notice tone="waiting" title={t('nothingFound')} text={t('nothingFoundText')} />
      )}
      {!!found?.length && (
        <Card className="gap-3">
          <SectionTitle title={t('found')} />
          {found.map(({ id, name, isLikelyPrinter }) => (
            <ListRow
              key={id}
              icon={isLikelyPrinter ? 'print-outline' : 'bluetooth'}
              title={name}
              subtitle={isLikelyPrinter ? null : t('otherDevice')}
              onPress={() => choose.run({ id, name, codePage: DEFAULT_CODE_PAGE })}
            />
          ))}
        </Card>
      )}
      {test.preview}
    </Page>
  )
}
