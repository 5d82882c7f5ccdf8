import * as React from 'react'

/** True until the first sync has ended. Until then, finding nothing does not mean there is nothing. */
export const AwaitsFirstSync = React.createContext(false)
