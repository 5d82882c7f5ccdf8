import { NOTIFICATION_TEXTS } from '@sales/domain/notifications/texts'

import { defineTexts } from '../defineTexts'

export const inbox = defineTexts({
  en: {
    worded: NOTIFICATION_TEXTS.en,
    channel: 'Messages and notifications',
    several: 'New for you: {{number}}',
    unread: 'Unread',
    isUnread: 'Unread',
    markAll: 'Mark all read',
    empty: {
      all: 'No notifications yet',
      unread: 'You have read everything',
      text: 'News of your documents, customers and team stays here for {{days}} days.',
    },
    banners: {
      offer: 'Turn on banners',
      offerText: 'See messages and answers while the app is in the background.',
      off: 'Banners are off',
      offText:
        'Everything still arrives here. To see banners, allow notifications in the device’s settings.',
    },
    settings: {
      title: 'Notification settings',
      quiet: 'Quiet hours',
      quietNote: 'No banners or reminders. Times are in {{zone}}.',
      quietFrom: 'From',
      quietTo: 'Until',
      kinds: 'Alert me about',
      kindsNote: 'What you switch off still arrives, but silently.',
      messages: 'Chat messages',
      closedApp: 'When the app is closed',
      closedAppText:
        'It cannot show a message at once. If something stays unread for 5 minutes, the Telegram bot reminds you, without saying what it is.',
    },
  },
  ru: {
    worded: NOTIFICATION_TEXTS.ru,
    channel: 'Сообщения и уведомления',
    several: 'Новое для вас: {{number}}',
    unread: 'Новые',
    isUnread: 'Не прочитано',
    markAll: 'Отметить все прочитанными',
    empty: {
      all: 'Уведомлений пока нет',
      unread: 'Всё прочитано',
      text: 'Новости о документах, клиентах и команде хранятся здесь {{days}} дней.',
    },
    banners: {
      offer: 'Включить баннеры',
      offerText: 'Сообщения и ответы будут видны, пока приложение свёрнуто.',
      off: 'Баннеры выключены',
      offText:
        'Всё по-прежнему приходит сюда. Чтобы видеть баннеры, разрешите уведомления в настройках устройства.',
    },
    settings: {
      title: 'Настройки уведомлений',
      quiet: 'Тихие часы',
      quietNote: 'Без баннеров и напоминаний. Часовой пояс: {{zone}}.',
      quietFrom: 'С',
      quietTo: 'До',
      kinds: 'О чём оповещать',
      kindsNote: 'Выключенное всё равно приходит, но без оповещения.',
      messages: 'Сообщения в чате',
      closedApp: 'Когда приложение закрыто',
      closedAppText:
        'Оно не может сразу показать сообщение. Если что-то не прочитано 5 минут, бот в Telegram напомнит об этом, не раскрывая содержания.',
    },
  },
})
