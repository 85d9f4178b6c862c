import { render, screen } from '@testing-library/react-native'
import Calendar from 'react-native-calendars/src/calendar'

import { ThemeProvider } from '@/theme'
import { NOW } from '@test/clock'

import { MonthGrid } from './MonthGrid'

jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'US' }],
  getCalendars: () => [{ firstWeekday: 1 }],
}))

function renderGrid() {
  render(
    <ThemeProvider colorScheme="light">
      <MonthGrid
        month={NOW}
        selectedDay={NOW}
        now={NOW}
        cards={[]}
        onSelectDay={jest.fn()}
        onChangeMonth={jest.fn()}
      />
    </ThemeProvider>,
  )
}

describe('MonthGrid on a phone whose week starts on Sunday', () => {
  it('starts the weekday initials with Sunday', () => {
    renderGrid()

    const initials = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true })

    expect(initials.map(({ children }) => children[0]).join('')).toBe('SMTWTFS')
  })

  it('passes Sunday as firstDay to the calendar library', () => {
    renderGrid()

    expect(screen.UNSAFE_getByType(Calendar).props.firstDay).toBe(0)
  })
})
