import type { OrderLine } from '@sales/domain/entities/orders'
import { parseMarkCode } from '@sales/domain/rules/marking'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { IconButton } from '../../../components/ui/IconButton'
import { ListRow } from '../../../components/ui/ListRow'
import { RecordList } from '../../../components/ui/RecordList'
import { Sheet } from '../../../components/ui/Sheet'
import { useAction } from '../../../hooks/useAction'
import { removeMarkCode } from '../../../storage/commands/orderLines'
import type { OrderTarget } from '../../common/orders/orderTarget'

type Props = { line: OrderLine; target: OrderTarget; onScan: () => void }

/** Stands in for the stepper: a marked line grows by a scan and shrinks by removing a code. */
export function MarkCodes({ line, target, onScan }: Props) {
  const { t } = useTranslation('orders')
  const [listed, setListed] = React.useState(false)
  const { productId, name } = line
  const codes = line.markCodes ?? []
  const remove = useAction((code: string) =>
    target.change((workspace, id) => removeMarkCode(workspace, id, productId, code)),
  )

  function renderCode(code: string) {
    const mark = parseMarkCode(code)
    const serial = mark.ok ? mark.serial : code
    const label = t('removeLine', { name: serial })
    return (
      <ListRow
        icon="qr-code-outline"
        title={serial}
        trailing={
          <IconButton icon="trash-outline" label={label} onPress={() => remove.run(code)} />
        }
      />
    )
  }

  return (
    <View className="flex-row items-center gap-2">
      <AppButton
        small
        kind="secondary"
        label={t('codes', { count: codes.length })}
        onPress={() => setListed(true)}
      />
      <IconButton
        kind="soft"
        hue="deep"
        icon="qr-code-outline"
        label={t('scanFor', { name })}
        onPress={onScan}
      />
      <Sheet visible={listed} title={name} onClose={() => setListed(false)} scroll={false}>
        <RecordList
          items={codes}
          keyOf={(code) => code}
          renderItem={renderCode}
          empty={{ icon: 'qr-code-outline', title: t('refusal.mark_not_a_mark') }}
        />
      </Sheet>
    </View>
  )
}
