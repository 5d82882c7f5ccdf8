import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  barcodeKeys,
  checkMarkCodes,
  matchesBarcodes,
  parseMarkCode,
} from '../../../src/rules/marking'

const GS = '\u001d'
const VECTORS = [
  ['UZ tobacco pack', '04780101164394TF&csaNNW1kK0tL', '04780101164394', 'TF&csaN'],
  ['UZ alcohol', '010487021676000721qKkdi+S\u001d93U3g5', '04870216760007', 'qKkdi+S'],
  ['UZ alcohol, GS lost', '010487021676000721qKkdi+S93U3g5', '04870216760007', 'qKkdi+S'],
  ['RU tobacco pack', '00000046209849Uon<TYfACyAJPHJ', '00000046209849', 'Uon<TYf'],
  [
    'Tobacco block',
    '010460026601488721Q?Y-O9.\u001d8005250000\u001d93CX2+\u001d24010177024',
    '04600266014887',
    'Q?Y-O9.',
  ],
  [
    'Block, quote in serial',
    '010460026601479521V:!CE"K\u001d8005149000\u001d93lSKY\u001d24010181884',
    '04600266014795',
    'V:!CE"K',
  ],
  [
    'Block, GS lost',
    '010460026601488721Q?Y-O9.800525000093CX2+24010177024',
    '04600266014887',
    'Q?Y-O9.',
  ],
  [
    'Case: serial after batch',
    '01146002660147471068272023\u001d2168243GD103465955500\u001d24010181973\u001d914802227',
    '14600266014747',
    '68243GD103465955500',
  ],
  [
    'Footwear, leading GS',
    '\u001d010290000059848521QRYY3*4FN;rAO\u001d918039\u001d92NEbFr8pJB4HOTcbrBsKy40qJQ/Fs4pxMFn80IKUFJLBwGAiPp5nv+YCBww110fO3YZJH3uWFs8eumIczN1HTbQ==',
    '02900000598485',
    'QRYY3*4FN;rAO',
  ],
  [
    'Brackets in serial',
    '010468006509499021h,8T4A8(G5xB)\u001d91003A\u001d92I47sJj5MnQJ98ps+LidUO62yermNTPrkGCHdB8kkTMAau9Tx3l3HWFETbrVdSES4pywJiLymoepfI1dfTKzWtw==',
    '04680065094990',
    'h,8T4A8(G5xB)',
  ],
  [
    '44-character tail',
    '0104640126996984215oKHnIQ;-kMAp\u001d91EE06\u001d92EQx6mn168sYnHBVjrPg1nFbkmMGp/iVwc6FJ21kX67I=',
    '04640126996984',
    '5oKHnIQ;-kMAp',
  ],
  [
    '44-character tail, GS lost',
    '0104640126996984215oKHnIQ;-kMAp91EE0692EQx6mn168sYnHBVjrPg1nFbkmMGp/iVwc6FJ21kX67I=',
    '04640126996984',
    '5oKHnIQ;-kMAp',
  ],
  ['13 + 93', "010460422900158721EDaAhsDSnw'X?\u001d93jAtb", '04604229001587', "EDaAhsDSnw'X?"],
  [
    'Dairy by weight',
    '0103041094787443215Qbag!\u001d93Zjqw\u001d3103000353',
    '03041094787443',
    '5Qbag!',
  ],
  ['Dairy, `]d2` prefix', ']d20103041094787443215Qbag!\u001d93Zjqw', '03041094787443', '5Qbag!'],
  [
    'Dairy, U+00E8 prefix',
    '\u00e80103041094787443215Qbag!\u001d93Zjqw',
    '03041094787443',
    '5Qbag!',
  ],
  ['Tail absent', "010460422900158721EDaAhsDSnw'X?", '04604229001587', "EDaAhsDSnw'X?"],
  ['`93` inside the serial', '010487021676000721ab93cd1\u001d93U3g5', '04870216760007', 'ab93cd1'],
]

describe('parseMarkCode', () => {
  it.each(VECTORS)('reads %s', (_name, text, gtin, serial) => {
    expect(parseMarkCode(text)).toMatchObject({ ok: true, gtin, serial })
  })

  it.each(VECTORS.filter(([name]) => !name.startsWith('Case')))(
    'finds the same unit in %s with no separators',
    (_name, text, gtin, serial) => {
      expect(parseMarkCode(text.replaceAll(GS, ''))).toMatchObject({ unit: gtin + serial })
    },
  )

  it('keeps the separators and drops what the scanner added', () => {
    const code = `0103041094787443215Qbag!${GS}93Zjqw`
    expect(parseMarkCode(`]d2${code}\r\n`)).toMatchObject({ code })
  })

  it('steps over a date that comes before the serial', () => {
    expect(parseMarkCode(`01030410947874431727012121abc${GS}93Zjqw`)).toMatchObject({
      serial: 'abc',
    })
  })

  it.each([
    ['4870216760007', 'plain_barcode'],
    ['00146002660000000018', 'pallet'],
    [`010487021676000821qKkdi+S${GS}93U3g5`, 'check_digit'],
    ['04780101164395TF&csaNNW1kK0tL', 'check_digit'],
    ['0104870216760007', 'no_serial'],
    [`010487021676000721${GS}93U3g5`, 'no_serial'],
    ['010487021676000710BATCH21ABCD', 'no_serial'],
    [`010487021676000721${'x'.repeat(21)}`, 'unreadable'],
    ['010487021676000721йЛлвш+Ы', 'unreadable'],
    ['010487021676000721qKk\u0000i+S', 'unreadable'],
    ['https://example.com', 'unreadable'],
    ['', 'unreadable'],
  ])('refuses %j as %s', (text, fault) => {
    expect(parseMarkCode(text)).toEqual({ ok: false, fault })
  })

  it('answers any text, and reads its own output back the same', () => {
    const damaged = fc
      .tuple(fc.constantFrom(...VECTORS), fc.nat(130), fc.nat(5), fc.string({ maxLength: 3 }))
      .map(([[, text], at, cut, noise]) => text.slice(0, at) + noise + text.slice(at + cut))
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), damaged), (text) => {
        const reading = parseMarkCode(text)
        const keys = barcodeKeys(text)
        if (!reading.ok) return
        expect(reading.unit).toMatch(/^\d{14}[!-~]{1,20}$/)
        expect(keys).toEqual([reading.gtin])
        expect(parseMarkCode(reading.code)).toEqual(reading)
      }),
      { seed: 6, numRuns: 5000 },
    )
  })
})

describe('matchesBarcodes', () => {
  it.each([
    ['a DataMatrix to an EAN-13', `010487021676000721qKkdi+S${GS}93U3g5`, '4870216760007'],
    ['a tobacco pack to an EAN-8', '00000046209849Uon<TYfACyAJPHJ', '46209849'],
    ['an EAN-13 that lost its zero', '036000291452', '0036000291452'],
    ['a UPC-E to its UPC-A', '04252614', '042100005264'],
    ['a UPC-E with marker 3', '01234531', '012300000451'],
    ['a UPC-E with marker 4', '01234543', '012340000053'],
    ['a UPC-E with marker 6', '01234565', '012345000065'],
    ['a case label without a serial', '010487021676000710LOT7', '4870216760007'],
    ['an in-house number with no check digit', '2000000000001', ' 2000000000001 '],
    ['an in-house text', 'BOX-17', 'BOX-17'],
  ])('matches %s', (_name, scanned, barcode) => {
    expect(matchesBarcodes(scanned, ['4604229001587', barcode])).toBe(true)
  })

  it('tells a case from the unit inside it, and matches nothing to a blank', () => {
    expect(matchesBarcodes('14600266014747', ['4600266014740'])).toBe(false)
    expect(matchesBarcodes('', [''])).toBe(false)
  })
})

describe('checkMarkCodes', () => {
  const product = { isMarked: true, barcodes: ['4870216760007'] }
  const plain = { isMarked: false, barcodes: ['4870216760007'] }
  const code = (serial) => `010487021676000721${serial}${GS}93U3g5`
  const first = { product, qty: 1, markCodes: [code('qKkdi+S')] }

  it('passes one code a unit, with serials that differ only in case', () => {
    const second = { product, qty: 1, markCodes: [code('QKKDI+S')] }
    expect(checkMarkCodes([first, second, { product: plain, qty: 2.5 }])).toBeNull()
  })

  it.each([
    ['count', { product, qty: 2, markCodes: [code('aaaaaaa')] }],
    ['count', { product, qty: 1, markCodes: undefined }],
    ['duplicate', { product, qty: 2, markCodes: [code('aaaaaaa'), code('aaaaaaa')] }],
    ['duplicate', { product, qty: 1, markCodes: [']d2010487021676000721qKkdi+S93U3g5'] }],
    ['not_a_mark', { product, qty: 1, markCodes: ['4870216760007'] }],
    ['other_product', { product, qty: 1, markCodes: ['04780101164394TF&csaNNW1kK0tL'] }],
    ['not_marked', { product: plain, qty: 1, markCodes: [code('aaaaaaa')] }],
  ])('reports %s with its line', (reason, line) => {
    expect(checkMarkCodes([first, line])).toEqual({ line: 1, reason })
  })
})
