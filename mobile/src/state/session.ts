import { can, type Ability } from '@sales/domain/rules/access'
import * as React from 'react'
import { useStore } from 'zustand'

import type { Session, SessionState } from '../services/session/session'
import type { Connected } from '../services/sync/phoneFeature'
import type { SyncEngine, SyncStatus } from '../services/sync/syncEngine'

export const SessionContext = React.createContext<Session | null>(null)
export const EngineContext = React.createContext<SyncEngine | null>(null)

function required<Value>(value: Value | null): Value {
  if (!value) throw new Error('This screen is outside the session that it needs')
  return value
}

export const useSession = () => required(React.useContext(SessionContext))

export function useSessionState<Part>(select: (state: SessionState) => Part): Part {
  return useStore(useSession().state, select)
}

export const useEngine = () => required(React.useContext(EngineContext))

/** What a screen hands to commands in `storage/` and calls in `services/`. */
export const useWorkspace = (): Connected => useEngine().connected

export const useCan = (ability: Ability) => can(useWorkspace().me.role, ability)

export function useSyncStatus<Part>(select: (status: SyncStatus) => Part): Part {
  return useStore(useEngine().status, select)
}
