import type { ServerContext } from '../context'
import type { Api } from '../http/api'
import type { Reactions } from '../storage/store'
import type { Member } from './access/callers'
import type { DocumentKinds } from './documents/kind'

/** The reply is added to the acknowledgement; a thrown refusal becomes its `error`. */
export type SocketEvent = (
  server: ServerContext,
  member: Member,
  payload: unknown,
) => Promise<object | void>

/** Runs once per period, however many servers share the database. */
export interface Job {
  name: string
  everyMs: number
  run(server: ServerContext): Promise<void>
}

/** Everything that a feature adds to the server. */
export interface Feature {
  routes?(api: Api, server: ServerContext): void
  /** Adds hooks that see every request, those for the browser app included. */
  extend?(app: Api, server: ServerContext): void
  events?: Record<string, SocketEvent>
  reactions?: Reactions
  documents?: DocumentKinds
  jobs?: readonly Job[]
  /** Starts work that lasts while the server listens, and returns how to stop it. */
  start?(server: ServerContext): () => Promise<void>
}
