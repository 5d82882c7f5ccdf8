import * as React from 'react'

import { formatFor, type Format, type Region } from '../i18n/format'
import { useLanguage } from '../i18n/language'

/** The active organisation's currency and time zone. */
export const RegionContext = React.createContext<Region>({ currency: '', timeZone: 'UTC' })

export function useFormat(): Format {
  return formatFor(useLanguage(), React.useContext(RegionContext))
}
