import { act, fireEvent, render, screen, within } from '@testing-library/react-native'

import { confirm } from '../../../src/components/ui/confirm'
import { OverlayHost } from '../../../src/components/ui/OverlayHost'
import { Sheet } from '../../../src/components/ui/Sheet'
import { toast } from '../../../src/components/ui/toast'

const app = (open) => (
  <>
    <Sheet visible={open} title="Payment" onClose={jest.fn()} />
    <OverlayHost />
  </>
)

beforeEach(() => jest.useFakeTimers())

test('questions asked together are answered in turn', async () => {
  render(<OverlayHost />)
  let answers
  act(() => {
    answers = Promise.all([confirm({ title: 'First?' }), confirm({ title: 'Second?' })])
  })
  expect(screen.queryByText('Second?')).toBeNull()
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))
  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }))
  expect(await answers).toEqual([false, true])
})

test('a toast shows once, inside the open sheet, and outlives it', () => {
  render(app(true))
  act(() => toast('Saved'))
  expect(screen.getAllByText('Saved')).toHaveLength(1)
  expect(within(screen.UNSAFE_getByType(Sheet)).getByText('Saved')).toBeOnTheScreen()

  screen.rerender(app(false))
  expect(screen.getByText('Saved')).toBeOnTheScreen()
  act(() => jest.runAllTimers())
  expect(screen.queryByText('Saved')).toBeNull()
})

test('a tapped toast opens its subject and goes', () => {
  const open = jest.fn()
  render(<OverlayHost />)
  act(() => toast('Order accepted', { onPress: open }))
  fireEvent.press(screen.getByText('Order accepted'))
  expect(open).toHaveBeenCalledTimes(1)
  expect(screen.queryByText('Order accepted')).toBeNull()
})

test('opening a sheet does not give a toast its time again', () => {
  render(app(false))
  act(() => toast('Add a photo', { tone: 'error' }))
  act(() => jest.advanceTimersByTime(5000))
  screen.rerender(app(true))
  expect(screen.getByText('Add a photo')).toBeOnTheScreen()
  act(() => jest.advanceTimersByTime(1000))
  expect(screen.queryByText('Add a photo')).toBeNull()
})
