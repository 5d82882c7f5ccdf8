const en = {
  document_accepted: {
    title: 'Document accepted',
    body: '{{document}} · {{customer}}',
    summary: 'Documents accepted: {{count}}',
  },
  document_rejected: {
    title: 'Document rejected',
    body: '{{document}} · {{customer}}',
    summary: 'Documents rejected: {{count}}',
  },
  order_changed: {
    title: 'Order accepted with changes',
    body: '{{document}} · {{customer}}. Confirmed for {{amount}}',
    summary: 'Orders changed: {{count}}',
  },
  order_delivered: {
    title: 'Order delivered',
    body: '{{document}} · {{customer}}',
    summary: 'Orders delivered: {{count}}',
  },
  delivery_failed: {
    title: 'Delivery failed',
    body: '{{customer}} · {{user}}',
    summary: 'Failed deliveries: {{count}}',
  },
  credit_decided: {
    title: 'Credit request decided',
    title_approved: 'Credit approved',
    title_declined: 'Credit declined',
    body: '{{customer}} · {{amount}}',
    summary: 'Credit requests decided: {{count}}',
  },
  customers_assigned: {
    title: 'New customer for you',
    body: '{{customer}}',
    summary: 'New customers for you: {{count}}',
  },
  prices_changed: {
    title: 'Prices changed',
    body: 'Your customers have new prices.',
  },
  contract_expiring: {
    title: 'Contract ends soon',
    body: '{{customer}} · contract {{number}} is valid to {{day}}',
    summary: 'Contracts ending soon: {{count}}',
  },
  debt_overdue: {
    title: 'Debt overdue',
    body: '{{customer}} · {{amount}}',
    summary: 'Customers with overdue debt: {{count}}',
  },
  plan_published: {
    title: 'Your plan is published',
    body: '{{month}}',
  },
  report_reviewed: {
    title: 'Report reviewed',
    body: '{{document}} · {{customer}}',
    summary: 'Reports reviewed: {{count}}',
  },
  deliveries_assigned: {
    title: 'New delivery for you',
    body: '{{customer}}',
    summary: 'New deliveries for you: {{count}}',
  },
  credit_requested: {
    title: 'Credit requested',
    body: '{{user}} · {{customer}} · {{amount}}',
    summary: 'Credit requests: {{count}}',
  },
  price_below_rule: {
    title: 'Price differs from the terms',
    body: '{{document}} · {{customer}} · {{user}}',
    summary: 'Documents priced outside the terms: {{count}}',
  },
  document_flagged: {
    title: 'Document needs a look',
    body: '{{document}} · {{customer}} · {{user}}',
    summary: 'Documents that need a look: {{count}}',
  },
  report_submitted: {
    title: 'New outlet report',
    body: '{{customer}} · {{user}}',
    summary: 'New outlet reports: {{count}}',
  },
  device_refused: {
    title: 'Sign-in from another device',
    body: '{{user}} was refused on a device that is not registered.',
    summary: 'Devices refused: {{count}}',
  },
  sign_in_locked: {
    title: 'Sign-in locked',
    body: '{{user}} entered a wrong code three times.',
    summary: 'Sign-ins locked: {{count}}',
  },
  exchange_stalled: {
    title: 'The back office is silent',
    body: 'Documents waiting for an answer: {{waiting}}',
    summary: 'Exchange warnings: {{count}}',
  },
  openList: 'Open the list to see them.',
  nudge: 'Something new is waiting for you in the sales app. Open it to read.',
  documentName: {
    order: 'Order',
    presale: 'Pre-sale',
    payment: 'Payment',
    return: 'Return',
    'outlet-report': 'Outlet report',
    delivery: 'Delivery',
    visit: 'Visit',
    customer: 'New customer',
  },
}

const ru: typeof en = {
  document_accepted: {
    title: 'Документ принят',
    body: '{{document}} · {{customer}}',
    summary: 'Принято документов: {{count}}',
  },
  document_rejected: {
    title: 'Документ отклонён',
    body: '{{document}} · {{customer}}',
    summary: 'Отклонено документов: {{count}}',
  },
  order_changed: {
    title: 'Заказ принят с изменениями',
    body: '{{document}} · {{customer}}. Подтверждено на {{amount}}',
    summary: 'Изменено заказов: {{count}}',
  },
  order_delivered: {
    title: 'Заказ доставлен',
    body: '{{document}} · {{customer}}',
    summary: 'Доставлено заказов: {{count}}',
  },
  delivery_failed: {
    title: 'Доставка не состоялась',
    body: '{{customer}} · {{user}}',
    summary: 'Несостоявшихся доставок: {{count}}',
  },
  credit_decided: {
    title: 'Решение по кредиту',
    title_approved: 'Кредит одобрен',
    title_declined: 'В кредите отказано',
    body: '{{customer}} · {{amount}}',
    summary: 'Решений по кредиту: {{count}}',
  },
  customers_assigned: {
    title: 'Вам назначен клиент',
    body: '{{customer}}',
    summary: 'Вам назначено клиентов: {{count}}',
  },
  prices_changed: {
    title: 'Цены изменились',
    body: 'У ваших клиентов новые цены.',
  },
  contract_expiring: {
    title: 'Договор истекает',
    body: '{{customer}} · договор {{number}} действует по {{day}}',
    summary: 'Истекает договоров: {{count}}',
  },
  debt_overdue: {
    title: 'Долг просрочен',
    body: '{{customer}} · {{amount}}',
    summary: 'Клиентов с просроченным долгом: {{count}}',
  },
  plan_published: {
    title: 'Опубликован ваш план',
    body: '{{month}}',
  },
  report_reviewed: {
    title: 'Отчёт проверен',
    body: '{{document}} · {{customer}}',
    summary: 'Проверено отчётов: {{count}}',
  },
  deliveries_assigned: {
    title: 'Вам назначена доставка',
    body: '{{customer}}',
    summary: 'Вам назначено доставок: {{count}}',
  },
  credit_requested: {
    title: 'Запрос кредита',
    body: '{{user}} · {{customer}} · {{amount}}',
    summary: 'Запросов кредита: {{count}}',
  },
  price_below_rule: {
    title: 'Цена не по условиям',
    body: '{{document}} · {{customer}} · {{user}}',
    summary: 'Документов с ценой не по условиям: {{count}}',
  },
  document_flagged: {
    title: 'Документ требует внимания',
    body: '{{document}} · {{customer}} · {{user}}',
    summary: 'Документов на проверку: {{count}}',
  },
  report_submitted: {
    title: 'Новый отчёт по точке',
    body: '{{customer}} · {{user}}',
    summary: 'Новых отчётов по точкам: {{count}}',
  },
  device_refused: {
    title: 'Вход с другого устройства',
    body: '{{user}}: отказано во входе с незарегистрированного устройства.',
    summary: 'Отклонено устройств: {{count}}',
  },
  sign_in_locked: {
    title: 'Вход заблокирован',
    body: '{{user}}: трижды введён неверный код.',
    summary: 'Блокировок входа: {{count}}',
  },
  exchange_stalled: {
    title: 'Учётная система не отвечает',
    body: 'Документов ждёт ответа: {{waiting}}',
    summary: 'Сбоев обмена: {{count}}',
  },
  openList: 'Откройте список, чтобы посмотреть.',
  nudge: 'В приложении для продаж есть непрочитанное. Откройте его, чтобы посмотреть.',
  documentName: {
    order: 'Заказ',
    presale: 'Предзаказ',
    payment: 'Оплата',
    return: 'Возврат',
    'outlet-report': 'Отчёт по точке',
    delivery: 'Доставка',
    visit: 'Визит',
    customer: 'Новый клиент',
  },
}

/** i18next resources, which the app and the server both load. */
export const NOTIFICATION_TEXTS = { en, ru }
