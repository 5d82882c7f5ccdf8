import { presenceReply } from '@sales/domain/protocol/chat'
import type { CreditDecision } from '@sales/domain/protocol/creditRequest'

import type { Connected } from '../sync/phoneFeature'
import { anyReply } from './serverClient'

export async function listOnline({ socket }: Connected): Promise<string[]> {
  return (await socket.request('presence:list', {}, presenceReply)).online
}

export async function decideCredit({ api }: Connected, id: string, decision: CreditDecision) {
  await api.post(`/credit-requests/${id}/decision`, decision, anyReply)
}
