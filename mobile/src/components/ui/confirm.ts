import { create } from 'zustand'

import type { IconName } from './Icon'

export type Question = {
  title: string
  text?: string
  confirmLabel?: string
  /** `null` leaves only the confirming button. */
  cancelLabel?: string | null
  destructive?: boolean
  icon?: IconName
}

type Asked = Question & { resolve: (confirmed: boolean) => void }

export const useQuestions = create<{ queue: Asked[] }>(() => ({ queue: [] }))

/** Resolves to whether the user confirmed. Questions asked together are shown in turn. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    useQuestions.setState(({ queue }) => ({ queue: [...queue, { ...question, resolve }] }))
  })
}

export function answerQuestion(confirmed: boolean) {
  const [asked, ...queue] = useQuestions.getState().queue
  useQuestions.setState({ queue })
  asked?.resolve(confirmed)
}
