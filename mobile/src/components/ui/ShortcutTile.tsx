import type { Hue } from '../../theme/palette'
import { AppText } from './AppText'
import { Card } from './Card'
import type { IconName } from './Icon'
import { TintedIcon } from './TintedIcon'

type Props = { label: string; icon: IconName; hue?: Hue; onPress: () => void }

export function ShortcutTile({ label, icon, hue, onPress }: Props) {
  return (
    <Card padded={false} onPress={onPress} className="grow items-center gap-2 px-1.5 py-4">
      <TintedIcon name={icon} hue={hue} size={48} />
      <AppText variant="label" weight="semibold" tone="main" className="text-center">
        {label}
      </AppText>
    </Card>
  )
}
