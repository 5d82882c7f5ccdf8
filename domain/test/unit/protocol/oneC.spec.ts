import { expect, test } from 'vitest'
import { oneCAccess, serviceUrlOf } from '../../../src/protocol/oneC'

test.each([
  'erp.example/trade',
  'https://ERP.example/trade/',
  'https://erp.example/trade/ru_RU/',
  'https://erp.example/trade/odata/standard.odata/$metadata',
])('%s names the same base', (address) => {
  expect(serviceUrlOf(address)).toBe('https://erp.example/trade/odata/standard.odata')
})

test.each([
  ['http://127.0.0.1:8080/trade', false, true],
  ['http://erp.example/trade', false, false],
  ['HTTP://127.0.0.1.example/trade', false, false],
  ['http://erp.example/trade', true, true],
  ['https://user:secret@erp.example/trade', true, false],
  ['https://erp.example/trade?x=', true, false],
  ['ftp://erp.example/trade', true, false],
])('%s, with plain HTTP allowed: %s, is taken: %s', (address, allowPlainHttp, isTaken) => {
  expect(oneCAccess.safeParse({ address, user: 'robot', allowPlainHttp }).success).toBe(isTaken)
})
