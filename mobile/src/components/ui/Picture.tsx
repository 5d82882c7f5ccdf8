import { Image, type ImageSource } from 'expo-image'
import * as React from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, type IconName } from './Icon'

type Props = {
  source: string | ImageSource | null | undefined
  /** Leave out when the text beside the picture already names it. */
  label?: string
  /** A square's side. Without it, size the picture with `className`. */
  size?: number
  fit?: 'cover' | 'contain'
  icon?: IconName
  className?: string
}

export function Picture({
  source,
  label = '',
  size,
  fit = 'cover',
  icon = 'cube-outline',
  className = '',
}: Props) {
  const uri = typeof source === 'string' ? source : source?.uri
  const [failedUri, setFailedUri] = React.useState<string>()
  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-xl bg-line-soft ${className}`}
      style={size ? { width: size, height: size } : undefined}
    >
      {uri && uri !== failedUri ? (
        <Image
          source={source}
          accessibilityLabel={label}
          contentFit={fit}
          cachePolicy="memory-disk"
          recyclingKey={uri}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} hue="idle" size={size ? size * 0.45 : 48} />
      )}
    </View>
  )
}
