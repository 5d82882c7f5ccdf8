import { handInBody, type HandIn, type WriteOff } from '@sales/domain/protocol/workdayBodies'
import { z } from 'zod'

import type { Connected } from '../sync/phoneFeature'
import { anyReply } from './serverClient'

export function confirmHandIn({ api, organisation }: Connected, handIn: Omit<HandIn, 'orgId'>) {
  const body = z.encode(handInBody, { ...handIn, orgId: organisation.id })
  return api.post('/cash/hand-ins', body, anyReply)
}

export function writeOffCash({ api, organisation }: Connected, writeOff: Omit<WriteOff, 'orgId'>) {
  return api.post('/cash/write-offs', { ...writeOff, orgId: organisation.id }, anyReply)
}
