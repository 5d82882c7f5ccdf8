import { addNetworkStateListener } from 'expo-network'
import { AppState } from 'react-native'

// Only the link counts: a company's server may be reachable where the internet is not.

/** Also fires on a move between Wi-Fi and mobile data, which is as good a moment to try again. */
export function onReconnect(listener: () => void): () => void {
  let last: string | undefined
  const subscription = addNetworkStateListener(({ isConnected, type, isInternetReachable }) => {
    // Android repeats the same state whenever the signal's strength changes.
    const state = [isConnected, type, isInternetReachable].join()
    if (isConnected && state !== last) listener()
    last = state
  })
  return () => subscription.remove()
}

export function onDisconnect(listener: () => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected === false) listener()
  })
  return () => subscription.remove()
}

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener()
  })
  return () => subscription.remove()
}

export function isInForeground(): boolean {
  return AppState.currentState === 'active'
}
