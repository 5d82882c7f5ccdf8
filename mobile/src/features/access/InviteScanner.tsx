import { readInviteLink } from '@sales/domain/rules/invite'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../components/ui/AppButton'
import { Notice } from '../../components/ui/Notice'
import { Sheet } from '../../components/ui/Sheet'
import { INVITE_SCANNER, readScannedText } from '../../services/device/barcodeReader'
import { Viewfinder } from '../common/scanning/Viewfinder'

export function InviteScanner({ onInvite }: { onInvite: (link: string) => void }) {
  const { t } = useTranslation('access')
  const [state, setState] = React.useState<'closed' | 'looking' | 'notAnInvite'>('closed')

  function take(text: string) {
    if (!readInviteLink(text)) return setState('notAnInvite')
    setState('closed')
    onInvite(text)
  }

  return (
    <>
      <AppButton
        kind="secondary"
        icon="qr-code-outline"
        label={t('server.scan')}
        onPress={() => setState('looking')}
      />
      <Sheet
        visible={state !== 'closed'}
        title={t('server.scan')}
        onClose={() => setState('closed')}
      >
        <Viewfinder
          height={300}
          barcodeScannerSettings={INVITE_SCANNER}
          onBarcodeScanned={(result) => take(readScannedText(result))}
        />
        {state === 'notAnInvite' && <Notice tone="error" title={t('server.notAnInvite')} />}
      </Sheet>
    </>
  )
}
