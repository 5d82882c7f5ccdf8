import * as React from 'react'

import { QuantityStepper } from '../../../components/ui/QuantityStepper'
import { showFailure } from '../../../hooks/useAction'
import { setQuantity } from '../../../storage/commands/orderLines'
import type { OrderTarget } from './orderTarget'

type Props = { target: OrderTarget; productId: string; name: string; qty: number }

/** Saves as it is typed. Key it by product, so that a recycled row starts afresh. */
export function LineQuantity({ target, productId, name, qty }: Props) {
  // Quick taps must count from the last one, not from what the database has said so far.
  const [unsaved, setUnsaved] = React.useState<number | null>(null)
  if (unsaved === qty) setUnsaved(null)

  function handleChange(next: number) {
    setUnsaved(next)
    target
      .change((workspace, id) => setQuantity(workspace, id, productId, next))
      .catch((error: unknown) => {
        setUnsaved(null)
        showFailure(error)
      })
  }

  return <QuantityStepper label={name} value={unsaved ?? qty} onChange={handleChange} />
}
