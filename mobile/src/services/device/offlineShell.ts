export function keepShellOffline() {
  // An installed app carries its own code, so only the browser twin has work to do.
}
