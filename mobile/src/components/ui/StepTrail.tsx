import { View } from 'react-native'

import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

export type TrailStep = {
  title: string
  note?: string | null
  state: 'done' | 'current' | 'coming' | 'failed'
  icon?: IconName
}

type Props = { steps: readonly TrailStep[] }

const looks = {
  done: { circle: 'border-success-solid bg-success-solid', icon: 'checkmark', hue: 'white' },
  current: {
    circle: 'border-progress-solid bg-progress-wash',
    icon: 'time-outline',
    hue: 'progress',
  },
  coming: { circle: 'border-line bg-white', icon: 'ellipse', hue: 'white' },
  failed: { circle: 'border-error-solid bg-error-solid', icon: 'close', hue: 'white' },
} as const

export function StepTrail({ steps }: Props) {
  return (
    <View>
      {steps.map(({ title, note, state, icon }, index) => {
        const look = looks[state]
        const last = index === steps.length - 1
        return (
          <View key={index} className="flex-row gap-3">
            <View className="items-center">
              <View
                className={`h-9 w-9 items-center justify-center rounded-full border-[3px] ${look.circle}`}
              >
                <Icon
                  name={icon ?? look.icon}
                  size={18}
                  hue={icon && state === 'coming' ? 'idle' : look.hue}
                />
              </View>
              {!last && (
                <View
                  className={`min-h-4 w-[3px] grow ${state === 'done' ? 'bg-success-solid' : 'bg-line'}`}
                />
              )}
            </View>
            <View className={`flex-1 ${note ? '' : 'pt-2'} ${last ? '' : 'pb-3'}`}>
              <AppText variant="strong" tone={state === 'coming' ? 'muted' : 'main'}>
                {title}
              </AppText>
              {!!note && <AppText variant="label">{note}</AppText>}
            </View>
          </View>
        )
      })}
    </View>
  )
}
