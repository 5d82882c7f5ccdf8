/** Calls a server as any outside program would. */
export function requestsTo(url: string) {
  return async function request(method: string, path: string, body?: unknown, token?: string) {
    const isForm = body instanceof FormData
    const response = await fetch(url + path, {
      method,
      headers: {
        // A kept connection would not survive a restart.
        connection: 'close',
        ...(token ? { authorization: `Bearer ${token}` } : {}),
        ...(body === undefined || isForm ? {} : { 'content-type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    })
    const bytes = Buffer.from(await response.arrayBuffer())
    const isJson = response.headers.get('content-type')?.includes('json')
    const parsed = isJson ? JSON.parse(bytes.toString()) : bytes
    return {
      status: response.status,
      body: parsed,
      code: parsed.error?.code,
      headers: response.headers,
    }
  }
}
