import { setImmediate as nextTurn } from 'node:timers/promises'
import type { OneCAccess, OneCReport } from '@sales/domain/protocol/oneC'
import { childrenOf, readXml, type XmlElement } from '../imports/reading/xml'
import { OneCFault } from './odata'
import { usedSets } from './sets'

const PART_LENGTH = 200_000

const bare = (type = '') => type.slice(type.lastIndexOf('.') + 1).replace(')', '')

/** A whole base's description runs to tens of megabytes, so phones are served between its parts. */
async function* inParts(xml: string) {
  for (let start = 0; start < xml.length; start += PART_LENGTH) {
    yield xml.slice(start, start + PART_LENGTH)
    await nextTurn()
  }
}

/** Sets every field that we read or write against a base's `$metadata`. */
export async function checkMetadata(
  xml: string,
  access: Pick<OneCAccess, 'priceRegister'>,
): Promise<Pick<OneCReport, 'passed' | 'missing'>> {
  const types = new Map<string, Map<string, string>>()
  const sets = new Map<string, string>()
  function noteType(type: XmlElement) {
    const properties = childrenOf(type, 'Property').map(
      ({ attributes }) => [attributes.Name ?? '', bare(attributes.Type)] as const,
    )
    types.set(type.attributes.Name ?? '', new Map(properties))
  }
  const root = await readXml(inParts(xml), {
    EntityType: noteType,
    ComplexType: noteType,
    EntitySet: ({ attributes }) => sets.set(attributes.Name ?? '', bare(attributes.EntityType)),
  }).catch(() => null)
  if (root !== 'Edmx') throw new OneCFault('unexpected', 'The address gives no OData description')

  const passed: string[] = []
  const missing: OneCReport['missing'] = []
  for (const { name, row, written, tables } of usedSets(access)) {
    const own = sets.get(name)
    const known = types.get(name.startsWith('Accumulation') ? `${own}_Balance` : (own ?? ''))
    const used = [...new Set([...Object.keys(row.shape), ...written])]
    const fields = [
      ...used.filter((field) => !known?.has(field)),
      ...Object.entries(tables).flatMap(([table, columns]) => {
        const line = types.get(known?.get(table) ?? '')
        return columns.filter((column) => !line?.has(column)).map((column) => `${table}.${column}`)
      }),
    ]
    if (fields.length === 0) passed.push(name)
    else missing.push({ set: name, fields: own ? fields : [] })
  }
  return { passed, missing }
}

export function requireComplete({ missing }: Pick<OneCReport, 'missing'>) {
  if (missing.length === 0) return
  const names = missing.map(({ set, fields }) =>
    [set, fields.join(', ')].filter(Boolean).join(': '),
  )
  throw new OneCFault('incomplete', `1C does not publish ${names.join('; ')}`)
}
