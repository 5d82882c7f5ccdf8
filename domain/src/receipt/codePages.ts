export type Charset = 'cp866' | 'windows-1251'

/** Makers number the same character sets differently, so each printer needs its own choice. */
export const CODE_PAGES = {
  'cp866-17': { charset: 'cp866', number: 17, printers: 'Epson, Xprinter, POS-5890' },
  'cp866-7': { charset: 'cp866', number: 7, printers: 'MPT-II, Rongta' },
  'cp866-59': { charset: 'cp866', number: 59, printers: 'POS-5890, Netum' },
  'win1251-46': { charset: 'windows-1251', number: 46, printers: 'Epson' },
  'win1251-73': { charset: 'windows-1251', number: 73, printers: 'POS-5890, Netum' },
  'win1251-23': { charset: 'windows-1251', number: 23, printers: 'Xprinter' },
  'win1251-6': { charset: 'windows-1251', number: 6, printers: 'MPT-II, Rongta' },
  'win1251-28': { charset: 'windows-1251', number: 28, printers: 'Bixolon' },
} as const satisfies Record<string, { charset: Charset; number: number; printers: string }>

export type CodePage = keyof typeof CODE_PAGES
export const CODE_PAGE_CHOICES = Object.keys(CODE_PAGES) as CodePage[]
export const DEFAULT_CODE_PAGE: CodePage = 'cp866-17'

type Entry = [character: string, byte: number]

function run(first: string, last: string, firstByte: number): Entry[] {
  const start = first.charCodeAt(0)
  const length = last.charCodeAt(0) - start + 1
  return Array.from({ length }, (_, at) => [String.fromCharCode(start + at), firstByte + at])
}

const ASCII = run(' ', '~', 0x20)

/** Only what both sets have, so that a receipt is laid out the same for every printer. */
export const BYTE_OF_CHARACTER: Record<Charset, ReadonlyMap<string, number>> = {
  cp866: new Map([
    ...ASCII,
    ...run('А', 'п', 0x80),
    ...run('р', 'я', 0xe0),
    ...Object.entries({ Ё: 0xf0, ё: 0xf1, Є: 0xf2, є: 0xf3, Ї: 0xf4, ї: 0xf5, Ў: 0xf6, ў: 0xf7 }),
    ...Object.entries({ '°': 0xf8, '·': 0xfa, '№': 0xfc }),
  ]),
  'windows-1251': new Map([
    ...ASCII,
    ...run('А', 'я', 0xc0),
    ...Object.entries({ Ё: 0xa8, ё: 0xb8, Є: 0xaa, є: 0xba, Ї: 0xaf, ї: 0xbf, Ў: 0xa1, ў: 0xa2 }),
    ...Object.entries({ '°': 0xb0, '·': 0xb7, '№': 0xb9 }),
  ]),
}
