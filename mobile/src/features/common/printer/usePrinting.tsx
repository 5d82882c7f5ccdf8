import { decodeReceipt } from '@sales/domain/receipt/escpos'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Sheet } from '../../../components/ui/Sheet'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { useDeviceAccess } from '../../../hooks/useDeviceAccess'
import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'
import { getPrinterAccess, printBytes } from '../../../services/device/printer'
import { usePrintPreview } from '../../../services/device/printPreview'
import type { PrintJob } from '../../../services/printing/receipts'
import { useWorkspace } from '../../../state/session'
import { readPrinterChoice } from '../../../storage/printerChoice'

function PaperSheet({ bytes, onClose }: { bytes: Uint8Array; onClose: () => void }) {
  const { t } = useTranslation('printing')
  return (
    <Sheet visible title={t('preview.title')} onClose={onClose}>
      <View testID="receipt" className="self-center rounded-lg border border-line bg-page p-3">
        {decodeReceipt(bytes).map(({ text, bold }, index) => (
          <AppText
            key={index}
            tone="main"
            style={{ fontFamily: 'monospace', fontWeight: bold ? 'bold' : 'normal' }}
          >
            {text || ' '}
          </AppText>
        ))}
      </View>
      <AppText variant="label" tone="muted" className="text-center">
        {t('preview.note')}
      </AppText>
    </Sheet>
  )
}

/** Runs a job on the paired printer. Render `preview`: it is the paper of a browser's printer. */
export function usePrinting(work: (job: PrintJob) => Promise<void>) {
  const { t } = useTranslation('printing')
  const { preferences } = useWorkspace()
  const format = useFormat()
  const { access, recheck } = useDeviceAccess(getPrinterAccess)
  const [paper, setPaper] = React.useState<Uint8Array | null>(null)

  const { run, busy } = useAction(async () => {
    const printer = await readPrinterChoice(preferences)
    if (!printer) {
      toast(t('pairFirst'), { tone: 'progress' })
      return goTo('Printer')
    }
    await work({ printer, format, printBytes }).finally(recheck)
    const { bytes } = usePrintPreview.getState()
    if (bytes) setPaper(bytes)
    else toast(t('printed'))
  })

  const preview = paper && <PaperSheet bytes={paper} onClose={() => setPaper(null)} />
  return { access, recheck, print: run, busy, preview }
}
