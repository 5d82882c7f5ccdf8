import * as React from 'react'

/** Centres content at a readable width in a wide window. */
export const readableColumn = { width: '100%', maxWidth: 800, alignSelf: 'center' } as const

export const GUTTER = 16

/** The room that a page's scrolling content must leave free at its end. */
export const BottomClearance = React.createContext(0)

/** Scrolls the page around it to a height in its content. */
export const ScrollPageTo = React.createContext<(y: number) => void>(() => {})
