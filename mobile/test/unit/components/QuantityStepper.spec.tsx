import { fireEvent, render, screen } from '@testing-library/react-native'
import * as React from 'react'

import { QuantityStepper } from '../../../src/components/ui/QuantityStepper'

function showStepper({ start = 1, ...limits } = {}) {
  const values = []
  function Counter() {
    const [value, setValue] = React.useState(start)
    const handleChange = (next) => {
      values.push(next)
      setValue(next)
    }
    return <QuantityStepper label="Milk" value={value} onChange={handleChange} {...limits} />
  }
  render(<Counter />)
  return values
}

const field = () => screen.getByLabelText('Milk')
const type = (keys) => {
  fireEvent.changeText(field(), '')
  for (const key of keys) fireEvent.changeText(field(), field().props.value + key)
}

test.each(['0,5', '0.5'])('typing %s gives a half and never passes through zero', (keys) => {
  const values = showStepper()
  type(keys)
  expect(values).toEqual([0.5])
})

test('a whole count typed as 2,5 is 2, not 25', () => {
  const values = showStepper({ whole: true })
  type('2,5')
  fireEvent(field(), 'blur')
  expect(values).toEqual([2])
  expect(field()).toHaveDisplayValue('2')
})

test('a field left empty becomes zero', () => {
  const values = showStepper()
  type('')
  fireEvent(field(), 'blur')
  expect(values).toEqual([0])
})

test('steps leave no floating-point dust and stop at the limits', () => {
  const values = showStepper({ start: 1.1, max: 2 })
  for (const step of ['Decrease', 'Increase', 'Increase', 'Increase']) {
    fireEvent.press(screen.getByLabelText(`${step}: Milk`))
  }
  expect(values).toEqual([0.1, 1.1, 2])
})

test('where zero removes nothing, it counts without leaving the field', () => {
  const values = showStepper({ keepsZero: true })
  type('0')
  expect(values).toEqual([0])
})
