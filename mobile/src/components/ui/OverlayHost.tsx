import * as React from 'react'
import { create } from 'zustand'

import { QuestionDialog } from './QuestionDialog'
import { ToastBanner } from './ToastBanner'

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }))

type Props = { inSheet?: boolean }

/**
 * Shows toasts and questions in the topmost layer. A native modal covers the app's root,
 * and iOS presents a second modal only from inside the first.
 */
export function OverlayHost({ inSheet = false }: Props) {
  const id = React.useId()
  const topSheet = useOpenSheets((state) => state.ids.at(-1))

  React.useEffect(() => {
    if (!inSheet) return
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }))
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }))
  }, [id, inSheet])

  if (topSheet !== (inSheet ? id : undefined)) return null
  return (
    <>
      <QuestionDialog />
      <ToastBanner overSheet={inSheet} />
    </>
  )
}
