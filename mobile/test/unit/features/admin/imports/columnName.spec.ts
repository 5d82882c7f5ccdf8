import { expect, test } from 'vitest'

import { columnName } from '../../../../../src/features/admin/imports/columnName'

test("a column that the file lacks is named in the reader's language", () => {
  expect(columnName('Name', 'products', [{ header: 'Goods', field: null }], 'ru')).toBe(
    'Наименование',
  )
})

test("the file's own header is never translated", () => {
  expect(columnName('Name', 'products', [{ header: 'Name', field: 'name' }], 'ru')).toBe('Name')
})
