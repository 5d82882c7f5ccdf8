import { invitation, type Invitation } from '@sales/domain/protocol/session'

import type { Connected } from '../sync/phoneFeature'
import { anyReply, ServerClient } from './serverClient'

export const isOurServer = (serverUrl: string) => new ServerClient(serverUrl).isReachable()

/** Null for an invite that is used up or too old: its address is still good. */
export function findInvitation(serverUrl: string, token: string): Promise<Invitation | null> {
  return new ServerClient(serverUrl).get(`/auth/invites/${token}`, {}, invitation).catch(() => null)
}

export function changeOwnPassword({ api }: Connected, currentPassword: string, password: string) {
  return api.post('/auth/password', { currentPassword, password }, anyReply)
}
