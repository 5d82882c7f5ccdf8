import { useNavigationState } from '@react-navigation/native'
import * as React from 'react'

import { Card } from '../../components/ui/Card'
import { useWideLayout } from '../../hooks/useWideLayout'

type Props = React.ComponentProps<typeof Card> & { id: string }

/** A list's card, marked at a desk while the screen beside the list is about the record with its id. */
export function ListedCard({ id, ...card }: Props) {
  const wide = useWideLayout()
  const isOpen = useNavigationState(({ routes, index }) => {
    const params: { id?: string; customerId?: string } = routes[index]?.params ?? {}
    return params.id === id || params.customerId === id
  })
  return <Card {...card} current={wide && isOpen} />
}
