import type { Hue } from '../../theme/palette'
import { AppText } from './AppText'
import { Card } from './Card'
import { FittedFigure } from './FittedFigure'
import type { IconName } from './Icon'
import { TintedIcon } from './TintedIcon'

type Props = {
  label: string
  value: string
  icon: IconName
  hue?: Hue
  onPress?: () => void
  testID?: string
}

export function FigureTile({ label, value, icon, hue, onPress, testID }: Props) {
  return (
    <Card
      padded={false}
      onPress={onPress}
      testID={testID}
      className="grow items-center gap-1 px-2 py-3"
    >
      <TintedIcon name={icon} hue={hue} size={36} shape="circle" />
      <FittedFigure centred value={value} />
      <AppText variant="label" className="text-center">
        {label}
      </AppText>
    </Card>
  )
}
