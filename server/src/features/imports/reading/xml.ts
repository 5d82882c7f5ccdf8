import { IMPORT_LIMITS } from '@sales/domain/protocol/imports'
import { SaxesParser } from 'saxes'
import { Fault } from '../notes'

const MAX_RECORD_ELEMENTS = 200_000

export interface XmlElement {
  /** Without its namespace, on which real files disagree. */
  name: string
  attributes: Record<string, string | undefined>
  text: string
  children: XmlElement[]
  line: number
}

/** By `name` or `parent/name`: what to do with each such element once it has been read whole. */
export type XmlRecords = Record<string, (element: XmlElement) => void>

export const childrenOf = (element: XmlElement | undefined, name: string) =>
  element?.children.filter((child) => child.name === name) ?? []

export const childOf = (element: XmlElement | undefined, name: string) =>
  element?.children.find((child) => child.name === name)

/**
 * Streams a document, holding only one record at a time, and returns the root's name. The parser
 * knows no entities but XML's own five, so a DOCTYPE can neither expand nor fetch anything.
 */
export async function readXml(text: AsyncIterable<string>, records: XmlRecords): Promise<string> {
  const handlers = new Map(Object.entries(records))
  const parser = new SaxesParser()
  const outer: string[] = []
  const open: XmlElement[] = []
  let handle: XmlRecords[string] | undefined
  let held = 0
  let root = ''

  parser.on('error', ({ message }) => {
    throw new Fault('broken_xml', { detail: message }, { row: parser.line })
  })
  parser.on('opentag', ({ name: fullName, attributes }) => {
    const name = fullName.slice(fullName.indexOf(':') + 1)
    if (outer.length + open.length >= IMPORT_LIMITS.nesting) {
      throw new Fault('nested_too_deep', { limit: IMPORT_LIMITS.nesting }, { row: parser.line })
    }
    root ||= name
    if (open.length === 0) {
      handle = handlers.get(name) ?? handlers.get(`${outer.at(-1)}/${name}`)
      held = 0
      if (!handle) return void outer.push(name)
    }
    if (++held > MAX_RECORD_ELEMENTS) parser.fail('one record holds too many elements')
    const element = { name, attributes, text: '', children: [], line: parser.line }
    open.at(-1)?.children.push(element)
    open.push(element)
  })
  function addText(part: string) {
    const element = open.at(-1)
    if (element) element.text += part
  }
  parser.on('text', addText)
  parser.on('cdata', addText)
  parser.on('closetag', () => {
    const element = open.pop()
    if (!element) outer.pop()
    else if (open.length === 0) handle?.(element)
  })

  try {
    for await (const part of text) parser.write(part)
  } catch (error) {
    // One run of text that is longer than a string can be.
    if (error instanceof RangeError) throw new Fault('broken_xml', { detail: error.message })
    throw error
  }
  parser.close()
  return root
}
