import { useWorkspace } from '../../../state/session'

/** A relative address is on our own server, which also makes thumbnails. */
export function useProductPictures() {
  const server = useWorkspace().api.url.replace(/\/$/, '')
  const isOurs = (url: string) => !/^[a-z][a-z\d+.-]*:/i.test(url)
  const full = (url: string) => (isOurs(url) ? `${server}/${url.replace(/^\/+/, '')}` : url)
  return {
    full,
    thumbnail: ([url]: readonly string[] = []) =>
      url ? full(url) + (isOurs(url) && !url.includes('?') ? '?size=thumb' : '') : null,
  }
}
