import type { Link } from './link'
import { OneCFault, type Source } from './odata'

export interface Head {
  Ref_Key: string
  DataVersion: string
  DeletionMark: boolean
  Number: string
  Posted: boolean
}

/** `draft` is what a failed posting has left in 1C. */
export type Outcome = { number: string } | { error: string; draft?: Head }

/** 1C's own words where it has said no. Any other failure is thrown, to be tried again. */
export async function verdictOn(work: Promise<void>): Promise<string | null> {
  try {
    await work
    return null
  } catch (error) {
    if (error instanceof OneCFault && error.kind === 'declined') return error.message
    throw error
  }
}

/** Creates and posts a document. Each step first asks what an earlier try has already done. */
export async function deliver(
  { base }: Link,
  set: Source<Head>,
  key: string,
  compose: () => Promise<object | string>,
): Promise<Outcome> {
  let head = await base.find(set, key)
  if (!head) {
    const body = await compose()
    if (typeof body === 'string') return { error: body }
    const error = await verdictOn(base.create(set.name, { ...body, Ref_Key: key }))
    head = await base.find(set, key)
    if (!head && error) return { error }
  }
  if (!head) throw new OneCFault('unexpected', `1C did not keep a new ${set.name}`)
  if (head.Posted) return { number: head.Number }
  if (head.DeletionMark) return { error: 'The document is marked for deletion in 1C' }

  const error = await verdictOn(base.post(set.name, key))
  const posted = await base.find(set, key)
  if (posted?.Posted) return { number: posted.Number }
  return { error: error ?? '1C did not post the document', draft: posted }
}
