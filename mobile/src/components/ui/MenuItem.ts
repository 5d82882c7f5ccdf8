import type { IconName } from './Icon'

export type MenuItem = {
  key: string
  label: string
  icon: IconName
  count?: number
  onPress: () => void
}
