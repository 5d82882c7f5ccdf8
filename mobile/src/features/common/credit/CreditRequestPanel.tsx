import { MAX_NOTE_LENGTH } from '@sales/domain/protocol/creditRequest'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { Input } from '../../../components/ui/Input'
import { useAction } from '../../../hooks/useAction'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { offerBanners, quietly } from '../../../services/deviceFeatures/alerts'
import { useWorkspace } from '../../../state/session'
import { askForCredit } from '../../../storage/commands/creditRequests'
import { findOrderCredit } from '../../../storage/queries/creditRequests'
import { CreditRequestCard } from './CreditRequestCard'

/** Under an order's credit block: the way to ask, then what became of the request. */
export function CreditRequestPanel({ orderId }: { orderId: string }) {
  const { t } = useTranslation('chat')
  const workspace = useWorkspace()
  const { data: credit } = useLiveQuery(findOrderCredit, orderId)
  const [note, setNote] = React.useState('')
  const ask = useAction(async () => {
    await askForCredit(workspace, orderId, note)
    setNote('')
    void quietly(offerBanners())
  })
  return (
    <View className="gap-3">
      {credit?.requestId && <CreditRequestCard brief request={{ id: credit.requestId }} />}
      {credit?.mayAsk && (
        <>
          <Input
            label={t('credit.askNote')}
            hint={t('credit.askHint')}
            maxLength={MAX_NOTE_LENGTH}
            value={note}
            onChangeText={setNote}
          />
          <AppButton
            icon="chatbubble-ellipses-outline"
            label={t('askManager')}
            busy={ask.busy}
            onPress={ask.run}
          />
        </>
      )}
    </View>
  )
}
