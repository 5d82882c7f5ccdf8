import * as React from 'react'
import { View } from 'react-native'

type Props = { columns?: number; children: React.ReactNode }

export function TileGrid({ columns = 2, children }: Props) {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {React.Children.toArray(children).map((tile, index) => (
        <View
          key={React.isValidElement(tile) ? tile.key : index}
          className="p-1.5"
          style={{ width: `${Math.floor(10000 / columns) / 100}%` }}
        >
          {tile}
        </View>
      ))}
    </View>
  )
}
