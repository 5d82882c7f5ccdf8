import fc from 'fast-check'
import iconv from 'iconv-lite'
import npos from 'npos'
import { describe, expect, it } from 'vitest'
import { BYTE_OF_CHARACTER, CODE_PAGE_CHOICES, CODE_PAGES } from '../../../src/receipt/codePages'
import { spread } from '../../../src/receipt/columns'
import { decodeReceipt, encodeReceipt } from '../../../src/receipt/escpos'
import { layOutPaymentReceipt, layOutTestReceipt } from '../../../src/receipt/layout'
import { toPrintable } from '../../../src/receipt/printableText'

const CHARSET_OF_NUMBER = {
  17: 'cp866',
  7: 'cp866',
  59: 'cp866',
  46: 'win1251',
  73: 'win1251',
  23: 'win1251',
  6: 'win1251',
  28: 'win1251',
}

/** Reads bytes with none of our code: npos finds the commands and iconv-lite decodes the rest. */
async function readIndependently(bytes) {
  const raw = Buffer.from(bytes)
  const { tree } = await npos.parser().parse(raw)
  const commands = []
  let charset = 'ascii'
  let text = ''
  for (const node of tree) {
    const data = raw.subarray(node.offset, node.offset + node.length)
    if (!node.fn) text += iconv.decode(data, charset)
    else commands.push(`${node.ascii} ${node.fn}`)
    if (node.fn === 't') charset = CHARSET_OF_NUMBER[data.at(-1)]
  }
  return { commands, lines: text.split('\n').slice(0, -1) }
}

const receipt = {
  organisation: 'ООО «Берёзка»',
  number: 'A7-0042',
  customer: 'Магазин «Қўқон» на Большой Никитской улице',
  lines: [
    {
      name: 'Творог зернёный 5% в сливках — 350 г, стакан',
      qty: '3 шт',
      price: '95,00',
      amount: '285,00',
    },
  ],
  subtotals: [{ label: 'Сумма заказа', amount: '285,00' }],
  total: '50,00\u00a0₽',
  method: 'Наличные',
  date: '02.03.2026 14:05',
  isCopy: false,
  labels: {
    title: 'Квитанция',
    number: '№',
    customer: 'Клиент',
    total: 'Оплачено',
    method: 'Способ',
    date: 'Дата',
    copy: 'КОПИЯ',
    notFiscal: 'Не является фискальным чеком',
  },
}
const textsOf = (lines) => lines.map((line) => line.text)

describe('a payment receipt', () => {
  it.each(CODE_PAGE_CHOICES)('reads back whole in %s', async (codePage) => {
    const printed = await readIndependently(encodeReceipt(layOutPaymentReceipt(receipt), codePage))
    expect(printed.commands.slice(0, 3)).toEqual(['ESC @', 'FS .', 'ESC t'])
    expect(printed.commands.at(-1)).toBe('ESC d')
    expect(printed.lines).toEqual([
      '         ООО "Берёзка"',
      '           Квитанция',
      '--------------------------------',
      '№                        A7-0042',
      'Дата            02.03.2026 14:05',
      'Клиент',
      '      Магазин "Кўкон" на Большой',
      '                 Никитской улице',
      '--------------------------------',
      'Творог зернёный 5% в сливках -',
      '350 г, стакан',
      '3 шт x 95,00              285,00',
      'Сумма заказа              285,00',
      '--------------------------------',
      'Оплачено              50,00 руб.',
      'Способ                  Наличные',
      '--------------------------------',
      '  Не является фискальным чеком',
    ])
  })

  it('says so on a reprint, and has no goods section without an order', () => {
    const texts = textsOf(layOutPaymentReceipt({ ...receipt, isCopy: true, lines: undefined }))
    expect(texts[2].trim()).toBe('*** КОПИЯ ***')
    expect(texts.join()).not.toContain('285,00')
  })

  it('never splits a large sum', () => {
    expect(spread('Итого оплачено', '9 999 999 999 999,99 UZS')).toEqual([
      'Итого оплачено',
      '        9 999 999 999 999,99 UZS',
    ])
  })

  it('lets no text add a command, pass 32 columns or differ from the preview', async () => {
    const { commands } = await readIndependently(encodeReceipt(layOutPaymentReceipt(receipt)))
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom('\x1bp\x00', '\x1dV', '\x10\x14', '\n', '…', '₽', 'Щ'),
    )
    const anyText = fc.string({ unit, maxLength: 80 })
    await fc.assert(
      fc.asyncProperty(anyText, fc.constantFrom(...CODE_PAGE_CHOICES), async (text, codePage) => {
        const lines = [{ name: text, qty: text, price: text, amount: text }]
        const layout = layOutPaymentReceipt({
          ...receipt,
          organisation: `A${text}`,
          customer: text,
          lines,
        })
        const bytes = encodeReceipt(layout, codePage)
        const printed = await readIndependently(bytes)
        expect(printed.commands).toEqual(commands)
        expect(printed.lines).toEqual(textsOf(layout))
        expect(printed.lines.filter((line) => line.length > 32 || /\p{Cc}/u.test(line))).toEqual([])
        expect(decodeReceipt(bytes)).toEqual(layout)
      }),
      { seed: 6, numRuns: 200 },
    )
  })
})

describe('the test receipt', () => {
  it('has a numbered sample in each code page', async () => {
    const labels = { title: 'Test receipt', hint: 'Choose the line that reads well:' }
    const bytes = encodeReceipt(layOutTestReceipt({ organisation: 'Acme', date: 'today', labels }))
    const { lines } = await readIndependently(bytes)
    expect(lines).toContain('12345678901234567890123456789012')
    CODE_PAGE_CHOICES.forEach((codePage, at) => {
      const { charset, number } = CODE_PAGES[codePage]
      expect(lines).toContain(`${at + 1}. Съешь ещё этих булок №1`)
      expect(Buffer.from(bytes).includes(Buffer.from([0x1b, 0x74, number]))).toBe(true)
      expect(Buffer.from(bytes).includes(iconv.encode(`${at + 1}. Съешь`, charset))).toBe(true)
    })
    expect(textsOf(decodeReceipt(bytes))).toEqual(lines)
  })
})

describe('characters', () => {
  it.each(Object.entries(BYTE_OF_CHARACTER))(
    'are encoded as iconv-lite does in %s',
    (charset, table) => {
      const characters = [...BYTE_OF_CHARACTER.cp866.keys()]
      expect(characters.map((character) => table.get(character))).toEqual([
        ...iconv.encode(characters.join(''), charset),
      ])
    },
  )

  it.each([
    ['Oʻzbekiston gʻalla', "O'zbekiston g'alla"],
    ['Ғафур Ҳамза, Әлі Өмір', 'Гафур Хамза, Алi Омiр'],
    ['Nestlé Çay ½ л…', 'Nestle Cay 1/2 л...'],
    ['и\u0306огурт', 'йогурт'],
    ['a\tb\u202fc\u200b\x1b\x00\x7f', 'a b c'],
    ['茶 🍵', '? ?'],
  ])('of %j print as %j', (text, printed) => {
    expect(toPrintable(text)).toBe(printed)
  })
})
