import { fireEvent, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import { AwaitsFirstSync } from '../../../src/components/ui/AwaitsFirstSync'
import { RecordList } from '../../../src/components/ui/RecordList'

beforeEach(() => jest.useFakeTimers())

function showList(props, options) {
  render(
    <RecordList
      keyOf={String}
      renderItem={(name) => <Text>{name}</Text>}
      empty={{ icon: 'people', title: 'No customers yet' }}
      {...props}
    />,
    options,
  )
}

test.each([
  [{ items: [] }, 'No customers yet'],
  [{ items: [], searching: true }, 'Nothing found'],
])('an empty list says why: %j', (props, title) => {
  showList(props)
  expect(screen.getByText(title)).toBeOnTheScreen()
})

test('a list that is loading does not claim to be empty', () => {
  showList({ items: undefined })
  expect(screen.getByLabelText('Loading…')).toBeOnTheScreen()
  expect(screen.queryByText('No customers yet')).toBeNull()
})

test('a list does not claim to be empty before the first sync has ended', () => {
  showList({ items: [] }, { wrapper: (props) => <AwaitsFirstSync value {...props} /> })
  expect(screen.getByText('Not loaded yet')).toBeOnTheScreen()
  expect(screen.queryByText('No customers yet')).toBeNull()
})

test('a failure offers a retry and never looks like an empty list', () => {
  const onRetry = jest.fn()
  showList({ items: [], error: new Error('disk'), onRetry })
  expect(screen.queryByText('No customers yet')).toBeNull()
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }))
  expect(onRetry).toHaveBeenCalledTimes(1)
})

test('a failed refresh keeps the rows and says so', () => {
  showList({ items: ['Corner Market'], error: 'No connection' })
  expect(screen.getByText('Corner Market')).toBeOnTheScreen()
  expect(screen.getByText('No connection')).toBeOnTheScreen()
})
