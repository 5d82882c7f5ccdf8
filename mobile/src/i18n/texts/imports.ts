import { IMPORT_NOTES } from '@sales/domain/protocol/imports'

import { defineTexts } from '../defineTexts'
import { russianImportNotes } from './importNotes'

export const imports = defineTexts({
  en: {
    note: IMPORT_NOTES,
    title: 'Import and export',
    load: 'Load in this order',
    template: 'Download a template',
    pick: 'Choose a file',
    pickAnother: 'Choose another file',
    encoding: 'Text encoding',
    usualEncoding: 'UTF-8, or as the file declares',
    confirm: 'Import',
    progress: 'Importing',
    imported: 'Imported',
    refused: 'This file cannot be imported yet',
    preview: 'Nothing is stored until you confirm',
    counts: { created: 'New', updated: 'Changed', unchanged: 'Unchanged', deleted: 'Deleted' },
    hint: {
      users: 'An Excel or CSV file with a login, name, role and first password for each person.',
      products:
        'An Excel or CSV file with a name for each product and, if you have them, its SKU, group, barcodes and stock.',
      prices: 'An Excel or CSV file with the SKU and a column of prices for each price type.',
      customers:
        'An Excel or CSV file with a name for each customer. Add the agent’s login, so that they see it.',
      contracts:
        'An Excel or CSV file with the customer, number, price type, discount and credit limit.',
      'special-prices':
        'An Excel or CSV file with the customer, a SKU or group, and a price or discount.',
      debts:
        'An Excel or CSV file with the customer, number, date, due date and amount of each unpaid invoice.',
      plans:
        'An Excel or CSV file with the agent, month and target. Add a SKU or customer for a target of its own.',
      pictures:
        'A ZIP of pictures named by SKU, such as M-1.jpg and M-1_2.jpg, or the import_files folder from 1C.',
      commerceml: 'Load the catalogue (import.xml) first, then the offers (offers.xml).',
    },
    errors: 'Errors to fix: {{total}}',
    warnings: 'Warnings: {{total}}',
    row: 'Row {{row}}',
    columns: 'Columns that were not recognised',
    columnsHint: 'Say what each one holds, and the file is checked again.',
    skip: 'Skip',
    priceTypeColumn: 'Prices of this price type',
    export: 'Export to Excel',
    exportNote: 'Orders, payments and returns with their lines, customers and debts',
    from: 'From',
    to: 'To',
    download: 'Download',
    kind: {
      users: 'Staff',
      products: 'Products',
      prices: 'Prices',
      customers: 'Customers',
      contracts: 'Contracts',
      'special-prices': 'Special prices',
      debts: 'Open invoices',
      plans: 'Sales plans',
      pictures: 'Product pictures (ZIP)',
      commerceml: '1C export (CommerceML)',
    },
    refusal: { export_too_large: 'Too many documents for one file. Choose a shorter range' },
  },
  ru: {
    note: russianImportNotes,
    title: 'Импорт и экспорт',
    load: 'Загружайте по порядку',
    template: 'Скачать шаблон',
    pick: 'Выбрать файл',
    pickAnother: 'Выбрать другой файл',
    encoding: 'Кодировка текста',
    usualEncoding: 'UTF-8 или указанная в файле',
    confirm: 'Загрузить',
    progress: 'Идёт загрузка',
    imported: 'Загружено',
    refused: 'Этот файл пока нельзя загрузить',
    preview: 'Ничего не сохранится без подтверждения',
    counts: {
      created: 'Новых',
      updated: 'Изменённых',
      unchanged: 'Без изменений',
      deleted: 'Удалённых',
    },
    hint: {
      users: 'Файл Excel или CSV с логином, именем, ролью и первым паролем каждого сотрудника.',
      products:
        'Файл Excel или CSV с названиями товаров. Можно добавить артикул, группу, штрихкоды и остаток.',
      prices: 'Файл Excel или CSV с артикулом и отдельным столбцом для каждого типа цены.',
      customers:
        'Файл Excel или CSV с названиями клиентов. Укажите логин агента, чтобы он увидел клиента.',
      contracts: 'Файл Excel или CSV: клиент, номер, тип цены, скидка и кредитный лимит.',
      'special-prices': 'Файл Excel или CSV: клиент, артикул или группа, цена или скидка.',
      debts:
        'Файл Excel или CSV: клиент, номер, дата, срок оплаты и сумма каждой неоплаченной накладной.',
      plans:
        'Файл Excel или CSV: агент, месяц и план. Для плана по товару или клиенту добавьте артикул или клиента.',
      pictures:
        'ZIP-архив с фото, названными по артикулу (M-1.jpg, M-1_2.jpg), или папка import_files из 1С.',
      commerceml: 'Сначала загрузите каталог (import.xml), затем предложения (offers.xml).',
    },
    errors: 'Исправьте ошибки: {{total}}',
    warnings: 'Предупреждения: {{total}}',
    row: 'Строка {{row}}',
    columns: 'Нераспознанные столбцы',
    columnsHint: 'Укажите, что в каждом из них, и файл будет проверен заново.',
    skip: 'Пропустить',
    priceTypeColumn: 'Цены этого типа',
    export: 'Выгрузка в Excel',
    exportNote: 'Заказы, оплаты и возвраты со строками, клиенты и долги',
    from: 'С',
    to: 'По',
    download: 'Скачать',
    kind: {
      users: 'Сотрудники',
      products: 'Товары',
      prices: 'Цены',
      customers: 'Клиенты',
      contracts: 'Договоры',
      'special-prices': 'Специальные цены',
      debts: 'Неоплаченные накладные',
      plans: 'Планы продаж',
      pictures: 'Фото товаров (ZIP)',
      commerceml: 'Выгрузка 1С (CommerceML)',
    },
    refusal: { export_too_large: 'Слишком много документов для одного файла. Сократите период' },
  },
})
