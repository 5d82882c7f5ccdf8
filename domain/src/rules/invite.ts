const PAGE = /^(\S+)\/invite\/([\w-]{20,64})\/?(?:[?#]\S*)?$/
const APP_LINK = 'salesagent://join?invite='

/** The invite's own page, whose address also tells the app where the server is. */
export const inviteLink = (serverUrl: string, token: string) =>
  `${serverUrl.replace(/\/+$/, '')}/invite/${token}`

/** Opens the installed app on an invite. */
export const appLink = (invite: string) => APP_LINK + encodeURIComponent(invite)

/** Takes either link apart. The address is still to be checked by `readServerAddress`. */
export function readInviteLink(text: string): { address: string; token: string } | null {
  let link = text.trim()
  try {
    if (link.startsWith(APP_LINK)) link = decodeURIComponent(link.slice(APP_LINK.length))
  } catch {
    return null
  }
  const [, address, token] = PAGE.exec(link) ?? []
  return address && token ? { address, token } : null
}
