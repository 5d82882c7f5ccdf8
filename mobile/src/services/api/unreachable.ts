/** No answer came from our server: no signal, a timeout, or someone else's page in its place. */
export class Unreachable extends Error {
  constructor() {
    super('The server could not be reached')
  }
}
