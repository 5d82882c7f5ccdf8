import type { Refusal } from '@sales/domain/protocol/refusal'

import type { OutboxEntry } from '../../storage/outbox'
import type { Preferences } from '../../storage/preferences'
import type { Workspace } from '../../storage/workspace'
import type { ServerClient } from '../api/serverClient'
import type { SocketLink } from '../realtime/socketLink'

/** A workspace with its ways to the server. Screens hand it to calls in `services/`. */
export interface Connected extends Workspace {
  api: ServerClient
  socket: SocketLink
  preferences: Preferences
}

export interface OutboxHandler {
  /** May run more than once for an entry, so the server must take a repeat harmlessly. */
  send(connected: Connected, entry: OutboxEntry): Promise<void>
  /** Sending changes nothing on the server but what a connected socket then reports. */
  isReportedBySocket?: boolean
  /** The server has said no for good. The entry goes, so leave the reason where its author looks. */
  refused?(workspace: Workspace, entry: OutboxEntry, refusal: Refusal): Promise<void>
}

/** What a feature adds to the sync engine. */
export interface PhoneFeature {
  /** By the outbox entry's `kind`. */
  outbox?: Record<string, OutboxHandler>
  /** Runs after each complete pull, in the background too. */
  afterPull?(connected: Connected): Promise<void>
  /** Whether the feature's own socket events carry all of a change to these entities. */
  hearsOf?(entities: readonly string[]): boolean
  /** Runs while this is the organisation on screen, and returns how to stop. */
  start?(connected: Connected, pull: () => void): () => void
}
