import {
  BYTE_OF_CHARACTER,
  CODE_PAGES,
  DEFAULT_CODE_PAGE,
  type Charset,
  type CodePage,
} from './codePages'
import { toPrintable } from './printableText'

export type PrintLine = {
  text: string
  bold: boolean
  /** Overrides the printer's own, for the test receipt's samples. */
  codePage?: CodePage
}

const ESC = 0x1b
const FS = 0x1c
const LINE_FEED = 0x0a
const RESET = 0x40
const LEAVE_CHINESE_MODE = 0x2e
const SELECT_CODE_PAGE = 0x74
const SET_BOLD = 0x45
const FEED_LINES = 0x64

/** Most 58 mm printers have no cutter; this brings the last line past the tear bar. */
const LINES_TO_TEAR_BAR = 4

export function encodeReceipt(
  lines: readonly PrintLine[],
  codePage: CodePage = DEFAULT_CODE_PAGE,
): Uint8Array {
  // A reset puts many printers back in Chinese mode, where Cyrillic bytes pair up into hanzi.
  const bytes = [ESC, RESET, FS, LEAVE_CHINESE_MODE]
  let activePage: number | undefined
  let isBold = false
  for (const line of lines) {
    const { charset, number } = CODE_PAGES[line.codePage ?? codePage]
    if (number !== activePage) bytes.push(ESC, SELECT_CODE_PAGE, number)
    if (line.bold !== isBold) bytes.push(ESC, SET_BOLD, Number(line.bold))
    activePage = number
    isBold = line.bold
    const table = BYTE_OF_CHARACTER[charset]
    bytes.push(
      ...[...toPrintable(line.text)].flatMap((character) => table.get(character) ?? []),
      LINE_FEED,
    )
  }
  bytes.push(ESC, FEED_LINES, LINES_TO_TEAR_BAR)
  return Uint8Array.from(bytes)
}

function charactersOf(charset: Charset): Map<number, string> {
  return new Map([...BYTE_OF_CHARACTER[charset]].map(([character, byte]) => [byte, character]))
}

/** Reads back what encodeReceipt wrote, for a preview. It knows no other commands. */
export function decodeReceipt(bytes: Uint8Array): PrintLine[] {
  const lines: PrintLine[] = []
  const stream = bytes.values()
  let characters = charactersOf(CODE_PAGES[DEFAULT_CODE_PAGE].charset)
  let text = ''
  let bold = false
  for (const byte of stream) {
    if (byte === ESC || byte === FS) {
      const command = stream.next().value
      if (command === RESET || command === LEAVE_CHINESE_MODE) continue
      const argument = stream.next().value
      if (command === SET_BOLD) bold = argument === 1
      if (command !== SELECT_CODE_PAGE) continue
      const page = Object.values(CODE_PAGES).find(({ number }) => number === argument)
      if (page) characters = charactersOf(page.charset)
    } else if (byte === LINE_FEED) {
      lines.push({ text, bold })
      text = ''
    } else {
      text += characters.get(byte) ?? '?'
    }
  }
  return lines
}
