import { render, screen, userEvent } from '@testing-library/react-native'

import { Button } from './Button'
import { ChipGroup } from './ChipGroup'
import { IconButton } from './IconButton'
import { ListItem } from './ListItem'
import { ProgressBar } from './ProgressBar'
import { SearchField } from './SearchField'
import { TextField } from './TextField'

describe('Button', () => {
  it('ignores presses while loading', async () => {
    const onPress = jest.fn()
    render(<Button label="Save" loading onPress={onPress} />)

    await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }))

    expect(onPress).not.toHaveBeenCalled()
  })
})

describe('IconButton', () => {
  it('is a switch when selected is set', () => {
    render(<IconButton icon="columns" label="Mirror" selected />)

    expect(screen.getByRole('switch', { name: 'Mirror' })).toBeChecked()
  })
})

describe('ListItem', () => {
  it('ignores presses while loading', async () => {
    const onPress = jest.fn()
    render(<ListItem title="Sign out" loading onPress={onPress} />)

    await userEvent.press(screen.getByRole('button', { name: 'Sign out', busy: true }))

    expect(onPress).not.toHaveBeenCalled()
  })
})

describe('ChipGroup', () => {
  const options = [15, 30].map((value) => ({ value, label: `${value} seconds` }))

  it('checks only the chip of value', () => {
    render(<ChipGroup label="Length" options={options} value={30} onChange={jest.fn()} />)

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('30 seconds')
  })

  it('reports the value of the pressed chip', async () => {
    const onChange = jest.fn()
    render(<ChipGroup label="Length" options={options} value={30} onChange={onChange} />)

    await userEvent.press(screen.getByRole('radio', { name: '15 seconds' }))

    expect(onChange).toHaveBeenCalledWith(15)
  })
})

describe('TextField', () => {
  it('counts an emoji as one character', () => {
    render(<TextField label="Hook" value="Hi 💇" limit={150} />)

    expect(screen.getByText('4 / 150')).toBeOnTheScreen()
  })

  it('shows the excess past the limit', () => {
    render(<TextField label="Script" value={'a'.repeat(2003)} limit={2000} multiline />)

    expect(screen.getByText('2,003 / 2,000 · 3 over')).toBeOnTheScreen()
  })

  it('accepts text past the limit', async () => {
    const onChangeText = jest.fn()
    render(<TextField label="Tone" value="Dry" limit={3} onChangeText={onChangeText} />)

    await userEvent.type(screen.getByLabelText('Tone'), '!')

    expect(onChangeText).toHaveBeenCalledWith('Dry!')
  })
})

describe('SearchField', () => {
  it('reports an empty query after Clear search', async () => {
    const onChangeText = jest.fn()
    render(<SearchField label="Search cards" value="fringe" onChangeText={onChangeText} />)

    await userEvent.press(screen.getByRole('button', { name: 'Clear search' }))

    expect(onChangeText).toHaveBeenCalledWith('')
  })
})

describe('ProgressBar', () => {
  it('clamps a progress above 1', () => {
    render(<ProgressBar label="AI cards" progress={1.5} />)

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 })
  })
})
