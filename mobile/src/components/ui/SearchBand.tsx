import * as React from 'react'
import { View } from 'react-native'

import { Band } from './Band'
import { IconButton, type IconAction } from './IconButton'
import { SearchBox, type SearchProps } from './SearchBox'

type Props = SearchProps & {
  filter?: IconAction
  /** The screen's main action, drawn red. */
  action?: IconAction
  children?: React.ReactNode
}

/** Children, such as filter chips, go under the box. */
export function SearchBand({ filter, action, children, ...search }: Props) {
  return (
    <Band>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchBox {...search} />
        </View>
        {filter && <IconButton kind="outlined" {...filter} />}
        {action && <IconButton kind="solid" {...action} />}
      </View>
      {children}
    </Band>
  )
}
