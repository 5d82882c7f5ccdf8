import { ageingOf } from '@sales/domain/rules/ageing'
import { render, screen } from '@testing-library/react-native'
import { View } from 'react-native'

import { CreditFigures } from '../../../src/features/common/credit/CreditFigures'

const request = {
  status: 'pending',
  total: 200_00,
  debt: 900_00,
  exposure: 900_00,
  creditLimit: 1000_00,
  lines: [],
}
const invoice = { id: 'a', date: '2027-03-01', dueDate: '2027-03-15', amount: 900_00 }

test.each([
  [900_00, /Debt900\.001–30 days late900\.00Credit limit/],
  [850_00, /Debt when asked900\.00Credit limit.*Debt now850\.001–30 days late850\.00/],
])('with a debt of %d today, the ageing adds up to the figure above it', (debt, figures) => {
  render(
    <View>
      <CreditFigures request={request} ageing={ageingOf(debt, [invoice], '2027-03-31')} />
    </View>,
  )
  expect(screen.root).toHaveTextContent(figures)
})
