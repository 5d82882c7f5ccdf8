import * as React from 'react'
import { View } from 'react-native'

import { Band } from './Band'
import { IconButton, type IconAction } from './IconButton'
import { SearchBox, type SearchProps } from './SearchBox'

type Props = SearchProps & { actions?: readonly IconAction[]; children?: React.ReactNode }

/** The last action is the main one, drawn red. Children, such as filter chips, go under the box. */
export function SearchBand({ actions = [], children, ...search }: Props) {
  return (
    <Band>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchBox {...search} />
        </View>
        {actions.map((action, index) => (
          <IconButton
            key={action.label}
            kind={index === actions.length - 1 ? 'solid' : 'outlined'}
            {...action}
          />
        ))}
      </View>
      {children}
    </Band>
  )
}
