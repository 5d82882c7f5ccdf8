import { fireEvent, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import { ErrorBoundary } from '../../../src/components/ui/ErrorBoundary'

test('a crashed screen offers a way back into the app', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined)
  const fault = { present: true }
  function Screen() {
    if (fault.present) throw new Error('broken screen')
    return <Text>Home</Text>
  }
  render(
    <ErrorBoundary onReset={() => (fault.present = false)}>
      <Screen />
    </ErrorBoundary>,
  )
  fireEvent.press(screen.getByRole('button', { name: 'Back to the app' }))
  expect(screen.getByText('Home')).toBeOnTheScreen()
})
