import { defineTexts } from '../defineTexts'

export const errors = defineTexts({
  en: {
    unreachable: 'This needs a connection. Try again when you have a signal.',
    unexpected: 'That did not work, and nothing was changed. Check the free space and try again.',
    required: 'Fill this in',
    checkFields: 'Check the marked fields',
    notANumber: 'Enter a number, such as 13.75',
    refusal: {
      unauthorized: 'Your session has ended. Sign in again.',
      forbidden: 'You are not allowed to do this.',
      not_found: 'It no longer exists, or is no longer yours.',
      too_large: 'That is too large to send.',
      rate_limited: 'Too many attempts. Wait a minute and try again.',
      internal: 'The server could not do this. Try again later.',
      app_too_old: 'This app is too old for the server. Update it: unsent work is kept.',
      subscription_inactive: 'Subscription inactive',
      not_editable: 'Only your own drafts and rejected documents can be changed.',
    },
  },
  ru: {
    unreachable: 'Нужна связь. Повторите, когда появится сигнал.',
    unexpected: 'Не получилось, ничего не изменено. Проверьте свободное место и повторите.',
    required: 'Заполните это поле',
    checkFields: 'Проверьте отмеченные поля',
    notANumber: 'Введите число, например 13,75',
    refusal: {
      unauthorized: 'Сеанс завершён. Войдите снова.',
      forbidden: 'У вас нет прав на это действие.',
      not_found: 'Этого больше нет или это больше не ваше.',
      too_large: 'Слишком большой объём для отправки.',
      rate_limited: 'Слишком много попыток. Подождите минуту и повторите.',
      internal: 'Сервер не смог это выполнить. Повторите позже.',
      app_too_old:
        'Приложение устарело для этого сервера. Обновите его: неотправленное сохранится.',
      subscription_inactive: 'Подписка неактивна',
      not_editable: 'Менять можно только свои черновики и отклонённые документы.',
    },
  },
})
