import { View } from 'react-native'

type Props = { className?: string }

export function Divider({ className = '' }: Props) {
  return <View className={`h-px bg-line/60 ${className}`} />
}
