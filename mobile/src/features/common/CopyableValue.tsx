import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/ui/AppText'
import { IconButton } from '../../components/ui/IconButton'
import { toast } from '../../components/ui/toast'
import { copyText } from '../../services/device/clipboard'

type Props = { label: string; value: string; large?: boolean; testID?: string }

/** An id, key or link that someone has to pass on exactly. */
export function CopyableValue({ label, value, large = false, testID }: Props) {
  const { t } = useTranslation()
  async function copy() {
    if (await copyText(value)) toast(t('copied'))
    else toast(t('access:copyByHand'), { tone: 'waiting' })
  }
  return (
    <View className="flex-row items-center gap-2 rounded-xl border border-line bg-white py-2 pl-3 pr-1">
      <View className="min-w-0 flex-1">
        <AppText variant="label">{label}</AppText>
        <AppText selectable variant={large ? 'display' : 'strong'} testID={testID}>
          {value}
        </AppText>
      </View>
      <IconButton icon="copy-outline" label={t('copy')} onPress={() => void copy()} />
    </View>
  )
}
