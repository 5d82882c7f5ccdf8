function listen(target: EventTarget, event: string, listener: () => void): () => void {
  const handle = () => listener()
  target.addEventListener(event, handle)
  return () => target.removeEventListener(event, handle)
}

export function onReconnect(listener: () => void): () => void {
  return listen(window, 'online', listener)
}

export function onDisconnect(listener: () => void): () => void {
  return listen(window, 'offline', listener)
}

export function onForeground(listener: () => void): () => void {
  return listen(document, 'visibilitychange', () => {
    if (isInForeground()) listener()
  })
}

export function isInForeground(): boolean {
  return document.visibilityState === 'visible'
}
