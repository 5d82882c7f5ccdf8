import * as React from 'react'
import { View } from 'react-native'

import { AppText } from '../../components/ui/AppText'
import type { IconName } from '../../components/ui/Icon'
import { RowText } from '../../components/ui/RowText'
import { TintedIcon } from '../../components/ui/TintedIcon'
import { Touchable, type TouchProps } from '../../components/ui/Touchable'
import type { Hue } from '../../theme/palette'

type Props = TouchProps & {
  title: string
  subtitle?: string | null
  amount?: string | null
  icon?: IconName
  hue?: Hue
  /** Goes under the sum. */
  status?: React.ReactNode
}

const LONG_TITLE = 32

/** A row with a sum, which drops to a line of its own rather than squeeze the title. */
export function AmountRow({ title, subtitle, amount, icon, hue, status, ...touch }: Props) {
  return (
    <Touchable {...touch} className="min-h-11 flex-row items-center gap-3">
      {icon && <TintedIcon name={icon} hue={hue} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View
          className={`shrink grow flex-row ${title.length > LONG_TITLE ? 'basis-60' : 'basis-32'}`}
        >
          <RowText title={title} note={subtitle} lines={4} />
        </View>
        <View className="ml-auto items-end gap-1">
          {!!amount && <AppText variant="strong">{amount}</AppText>}
          {status}
        </View>
      </View>
    </Touchable>
  )
}
