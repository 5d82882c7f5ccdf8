import { ONE_C_USER, startFakeOneC } from './fakeOneC'

export const ORDERS = 'Document_ЗаказКлиента'
export const PRICES = 'InformationRegister_ЦеныНоменклатуры25_RecordType'

/** Milk lists at 100.00, and the agent's shop owes 200.00 with 5% off and a limit of 5,000. */
export async function startSampleBase() {
  const fake = await startFakeOneC()
  const item = (name, Description, fields = {}) =>
    fake.add(`Catalog_${name}`, { Description, ...fields }).Ref_Key
  const company = item('Организации', 'Торговый дом')
  const warehouse = item('Склады', 'Главный склад')
  const currency = item('Валюты', 'сум')
  const cashDesk = item('Кассы', 'Основная касса')
  const cardTerminal = item('ЭквайринговыеТерминалы', 'Терминал')
  const wholesale = item('ВидыЦен', 'Оптовая', { ЦенаВключаетНДС: true })
  const net = item('ВидыЦен', 'Без НДС')
  const dairy = item('Номенклатура', 'Молочное', { IsFolder: true })
  const goods = {
    Parent_Key: dairy,
    ЕдиницаИзмерения_Key: item('УпаковкиЕдиницыИзмерения', 'шт'),
    СтавкаНДС_Key: item('СтавкиНДС', '12%', { Ставка: 12 }),
    ИспользованиеХарактеристик: 'НеИспользовать',
  }
  const milk = item('Номенклатура', 'Молоко', { ...goods, Артикул: 'M-1' })
  const curd = item('Номенклатура', 'Творог', goods)
  item('Номенклатура', 'Вода', { ...goods, ОсобенностьУчета: 'УпакованнаяВода' })
  item('Номенклатура', 'Футболка', { ...goods, ИспользованиеХарактеристик: 'Индивидуальные' })
  for (const [Номенклатура_Key, ВидЦены_Key, Цена] of [
    [milk, wholesale, 100],
    [curd, wholesale, 10.1],
    [milk, net, 100],
  ]) {
    fake.add(PRICES, { Номенклатура_Key, ВидЦены_Key, Цена, Валюта_Key: currency })
  }
  fake.add('InformationRegister_ШтрихкодыНоменклатуры', {
    Штрихкод: '4600000000015',
    Номенклатура_Key: milk,
  })
  for (const Склад_Key of [warehouse, item('Склады', 'Брак')]) {
    const stock = { Номенклатура_Key: milk, Склад_Key, ВНаличииBalance: 50, КОтгрузкеBalance: 8 }
    fake.add('AccumulationRegister_ТоварыНаСкладах', stock)
  }

  const manager = item('Пользователи', 'Agent')
  const shop = item('Партнеры', 'Магазин у дома', {
    Клиент: true,
    ОсновнойМенеджер_Key: manager,
    КонтактнаяИнформация: [{ Тип: 'Адрес', Представление: 'Навои, 1' }],
  })
  item('Партнеры', 'Поставщик')
  const counterparty = item('Контрагенты', 'ООО Магазин', { ИНН: '301234567', Партнер_Key: shop })
  const inForce = { Статус: 'Действует', Организация_Key: company }
  const agreement = item('СоглашенияСКлиентами', 'Типовое', { ...inForce, ВидЦен_Key: net })
  const own = { ...inForce, Партнер_Key: shop }
  const terms = item('СоглашенияСКлиентами', 'Опт', {
    ...own,
    ВидЦен_Key: wholesale,
    ПроцентРучнойСкидки: 5,
  })
  const contract = item('ДоговорыКонтрагентов', 'Договор', {
    ...own,
    Номер: 'Д-17',
    Контрагент_Key: counterparty,
    ТипДоговора: 'СПокупателем',
    ОграничиватьСуммуЗадолженности: true,
    ДопустимаяСуммаЗадолженности: 5000,
  })
  const account = {
    АналитикаУчетаПоПартнерам_Key: item('КлючиАналитикиУчетаПоПартнерам', '', own),
    Валюта_Key: currency,
  }
  const balance = fake.add('AccumulationRegister_РасчетыСКлиентами', {
    ...account,
    СуммаBalance: 200,
  })
  fake.add('AccumulationRegister_РасчетыСКлиентамиПоСрокам', {
    ...account,
    РасчетныйДокумент: fake.add('Document_РеализацияТоваровУслуг', { Posted: true }).Ref_Key,
    ДатаВозникновения: '2026-03-01T00:00:00',
    ДатаПлановогоПогашения: '2026-03-15T00:00:00',
    ДолгBalance: 200,
  })

  const base = Object.assign(fake, {
    keys: { milk, curd, shop, counterparty, contract, terms, manager, wholesale, net, dairy },
    contractId: `${contract}:${terms}`,
    access: { address: fake.url, ...ONE_C_USER },
    defaults: { company, warehouse, currency, agreement, cashDesk, cardTerminal },
    refusal: null,
    /** Posts a sale of that much milk, at 95.00, against an order of 1C's. */
    ship({ Ref_Key: ЗаказКлиента }, Количество) {
      const { Ref_Key } = fake.add('Document_РеализацияТоваровУслуг', { Posted: true })
      const line = { Ref_Key, LineNumber: '1', ЗаказКлиента, Номенклатура_Key: milk, Количество }
      fake.add('Document_РеализацияТоваровУслуг_Товары', line)
      balance.СуммаBalance += Количество * 95
    },
    balance,
    onPost(name, document) {
      if (base.refusal) return base.refusal
      if (name === ORDERS) document.ОбъектРасчетов_Key = document.Ref_Key
      else if (!name.includes('Заявка')) balance.СуммаBalance -= document.СуммаДокумента
    },
  })
  return base
}
