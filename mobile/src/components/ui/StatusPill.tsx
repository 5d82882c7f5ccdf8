import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { tones, type Tone } from '../../theme/palette'
import { statusTones } from '../../theme/statusTones'
import { AppText } from './AppText'

type Props = { status: keyof typeof statusTones } | { label: string; tone: Tone }

export function StatusPill(props: Props) {
  const { t } = useTranslation()
  const { label, tone } =
    'status' in props
      ? { label: t(`status.${props.status}`), tone: statusTones[props.status] }
      : props
  return (
    <View className="flex-row items-center">
      <View
        className="shrink rounded-full px-2.5 py-1"
        style={{ backgroundColor: tones[tone].fill }}
      >
        <AppText
          variant="caption"
          weight="bold"
          tone={tone}
          numberOfLines={1}
          className="uppercase"
        >
          {label}
        </AppText>
      </View>
    </View>
  )
}
