import { fireEvent, render, screen } from '@testing-library/react-native'
import { ScrollView } from 'react-native'

import { FilterChips } from '../../../src/components/ui/FilterChips'

test('a long row of chips draws the rest once it is scrolled', () => {
  const options = Array.from({ length: 60 }, (_, n) => ({ value: `${n}`, label: `Group ${n}` }))
  render(<FilterChips options={options} value={null} onChange={() => {}} />)
  expect(screen.queryByText('Group 59')).toBeNull()
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView))
  expect(screen.getAllByRole('radio')).toHaveLength(60)
})
