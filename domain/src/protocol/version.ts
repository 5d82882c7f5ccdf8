/**
 * The app sends its version in this header and the server answers with its own. A reply without
 * it came from something in between, such as a captive portal, and means nothing.
 */
export const PROTOCOL_HEADER = 'x-sales-agent'
export const PROTOCOL_VERSION = 1
/** An app below this is told to update, and keeps its queue. */
export const OLDEST_PROTOCOL_VERSION = 1
