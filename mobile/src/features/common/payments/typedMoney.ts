import { moneyToWire, type Money } from '@sales/domain/rules/money'

import type { Format } from '../../../i18n/format'

/** An amount as a field shows it: ungrouped, with the language's decimal mark. */
export const editableMoney = (format: Format, amount: Money) =>
  moneyToWire(amount).replace('.', format.editable(0.5).charAt(1))
