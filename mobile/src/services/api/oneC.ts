import { oneCReport, oneCState, type OneCAccess, type OneCSetup } from '@sales/domain/protocol/oneC'

import type { Connected } from '../sync/phoneFeature'
import { anyReply } from './serverClient'

// A base takes a while to describe itself.
const timeout = 180_000

const urlOf = ({ organisation }: Connected) => `/admin/organisations/${organisation.id}/1c`

export const fetchOneC = (connected: Connected) =>
  connected.api.get(urlOf(connected), {}, oneCState)

export const testOneC = (connected: Connected, data: OneCAccess) =>
  connected.api.call({ method: 'POST', url: `${urlOf(connected)}/test`, data, timeout }, oneCReport)

export const connectOneC = (connected: Connected, data: OneCSetup) =>
  connected.api.call({ method: 'POST', url: urlOf(connected), data, timeout }, oneCState)

export const exchangeWithOneC = (connected: Connected) =>
  connected.api.post(`${urlOf(connected)}/exchange`, {}, anyReply)

export const disconnectOneC = (connected: Connected) =>
  connected.api.call({ method: 'DELETE', url: urlOf(connected) }, anyReply)
