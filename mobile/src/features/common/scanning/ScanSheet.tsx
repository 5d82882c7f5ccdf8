import { MAX_MARK_CODE_LENGTH } from '@sales/domain/rules/marking'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { Input } from '../../../components/ui/Input'
import { Notice } from '../../../components/ui/Notice'
import { Sheet } from '../../../components/ui/Sheet'
import { describeError } from '../../../i18n/describeError'
import { PRODUCT_SCANNER, readScannedText } from '../../../services/device/barcodeReader'
import { trackSightings } from './sightings'
import { Viewfinder } from './Viewfinder'

export type ScanMessage = { text: string; ok: boolean }

type Props = {
  visible: boolean
  /** Called once per scan, one at a time. What it returns or throws is shown under the picture. */
  onScan: (text: string) => ScanMessage | void | Promise<ScanMessage | void>
  onClose: () => void
}

/** Stays open for the next code until it is closed. */
export function ScanSheet({ visible, ...props }: Props) {
  return visible ? <OpenScanSheet {...props} /> : null
}

function OpenScanSheet({ onScan, onClose }: Omit<Props, 'visible'>) {
  const { t } = useTranslation(['fieldwork', 'common'])
  const [message, setMessage] = React.useState<ScanMessage | null>(null)
  const [typed, setTyped] = React.useState('')
  const [isNewScan] = React.useState(trackSightings)
  const turn = React.useRef(Promise.resolve())
  // In a browser the camera keeps calling the first handler that it was given.
  const latestOnScan = React.useRef(onScan)
  React.useEffect(() => {
    latestOnScan.current = onScan
  })

  function take(text: string) {
    turn.current = turn.current
      .then(() => latestOnScan.current(text))
      .then(
        (outcome) => setMessage(outcome ?? null),
        (error: unknown) => setMessage({ ok: false, text: describeError(error) }),
      )
  }

  function handleSubmit() {
    if (typed.trim()) take(typed)
    setTyped('')
  }

  return (
    <Sheet
      visible
      title={t('scan.title')}
      onClose={onClose}
      footer={<AppButton label={t('common:done')} onPress={onClose} />}
    >
      <Viewfinder
        height={240}
        barcodeScannerSettings={PRODUCT_SCANNER}
        onBarcodeScanned={(result) => {
          const text = readScannedText(result)
          if (isNewScan(text, Date.now())) take(text)
        }}
      />
      {message && (
        <Notice
          testID="scan-message"
          tone={message.ok ? 'success' : 'error'}
          title={message.text}
        />
      )}
      <Input
        label={t('scan.typed')}
        hint={t('scan.typedHint')}
        icon="barcode-outline"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={handleSubmit}
        submitBehavior="submit"
        returnKeyType="go"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_MARK_CODE_LENGTH}
      />
    </Sheet>
  )
}
