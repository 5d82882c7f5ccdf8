import { createHash } from 'node:crypto'
import type { OneCSettings } from '@sales/domain/protocol/oneC'
import type { Instant } from '@sales/domain/rules/calendar'
import type { ServerContext } from '../../context'
import type { OData } from './odata'

/** One organisation's connection, for the length of a round. */
export interface Link {
  server: ServerContext
  orgId: string
  settings: OneCSettings
  base: OData
  /** Shared by all the transactions of a pull, so that each agent gets one summary of it. */
  changeId: string
}

/**
 * The `Ref_Key` of what we create, the same on every try. It is not the document's own id, which
 * its author chose and could aim at an object that 1C already has.
 */
export function keyFor({ orgId }: Pick<Link, 'orgId'>, ...names: (string | number)[]): string {
  const hex = createHash('sha256')
    .update(JSON.stringify([orgId, ...names]))
    .digest('hex')
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5')
}

/** 1C's times carry no zone: they are what the base's clock shows. */
export const baseTime = ({ settings: { timeZone } }: Link, moment: Date | Instant) =>
  new Date(moment).toLocaleString('sv-SE', { timeZone }).replace(' ', 'T')
