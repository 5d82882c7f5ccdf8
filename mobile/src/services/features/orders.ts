import { MINUTE_MS } from '@sales/domain/rules/calendar'

import { dropEmptyDrafts } from '../../storage/commands/orderDrafts'
import { repriceAllDrafts } from '../../storage/commands/repricing'
import { todayIn } from '../../storage/workspace'
import type { PhoneFeature } from '../sync/phoneFeature'

// Posting reprices again and reports its own failure, so a failure of this upkeep loses nothing.
const ignore = () => {}

export const ordersFeature: PhoneFeature = {
  afterPull: (connected) => repriceAllDrafts(connected).catch(ignore),

  start(connected) {
    // An editor drops its own empty draft, unless the app was killed under it.
    dropEmptyDrafts(connected).catch(ignore)

    let pricedOn: string | undefined
    function repriceOnNewDay() {
      if (pricedOn === todayIn(connected)) return
      pricedOn = todayIn(connected)
      repriceAllDrafts(connected).catch(ignore)
    }
    repriceOnNewDay()
    const timer = setInterval(repriceOnNewDay, MINUTE_MS)
    return () => clearInterval(timer)
  },
}
