import * as React from 'react'
import { useWindowDimensions, View } from 'react-native'

import { GUTTER, ScrollPageTo } from './pageLayout'

type Props = {
  /** What the user last asked to see here, if anything. */
  cue: string | object | null | undefined
  children: React.ReactNode
}

/** Of the window's height. It gives the page room to scroll while the content is still loading. */
const LEAST_SHARE = 0.8

/** A Page's own child that rises into view at each new cue, if it begins in the lower half. */
export function RevealedSection({ cue, children }: Props) {
  const scrollTo = React.useContext(ScrollPageTo)
  const { height } = useWindowDimensions()
  const section = React.useRef<View>(null)
  const reveal = React.useEffectEvent(() =>
    section.current?.measure((_x, y, _width, _height, _pageX, pageY) => {
      if (pageY > height / 2) scrollTo(y - GUTTER / 2)
    }),
  )
  React.useEffect(() => {
    if (cue) reveal()
  }, [cue])

  return (
    <View
      ref={section}
      collapsable={false}
      style={{ gap: 12, minHeight: cue ? height * LEAST_SHARE : 0 }}
    >
      {children}
    </View>
  )
}
