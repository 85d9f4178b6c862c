import { fireEvent, render, screen } from '@testing-library/react-native'
import { Button, Platform } from 'react-native'

import { ThemeProvider } from '@/theme'

import { DeviceTimePicker } from './DeviceTimePicker'

const mockRenderIosPicker = jest.fn()
const mockOpenAndroidDialog = jest.fn()

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props: object) => mockRenderIosPicker(props),
  DateTimePickerAndroid: { open: (options: object) => mockOpenAndroidDialog(options) },
}))

const VALUE = new Date('2027-01-10T10:00')
const SELECTED_TIME = new Date('2027-01-10T16:30')

afterEach(() => jest.restoreAllMocks())

function renderPicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform)
  const onChange = jest.fn()
  render(
    <ThemeProvider colorScheme="dark">
      <DeviceTimePicker
        value={VALUE}
        onChange={onChange}
        renderButton={(openPicker) => <Button title="Time" onPress={openPicker} />}
      />
    </ThemeProvider>,
  )
  return onChange
}

describe('DeviceTimePicker on iOS', () => {
  it('renders the compact time picker in the colour scheme of the app', () => {
    renderPicker('ios')

    expect(mockRenderIosPicker.mock.lastCall[0]).toMatchObject({
      mode: 'time',
      display: 'compact',
      value: VALUE,
      themeVariant: 'dark',
    })
  })

  it('reports the selected time', () => {
    const onChange = renderPicker('ios')

    mockRenderIosPicker.mock.lastCall[0].onValueChange({}, SELECTED_TIME)

    expect(onChange).toHaveBeenCalledWith(SELECTED_TIME)
  })
})

describe('DeviceTimePicker on Android', () => {
  it('opens the time dialog with the hour cycle of the phone', () => {
    renderPicker('android')

    fireEvent.press(screen.getByRole('button', { name: /time/i }))

    expect(mockOpenAndroidDialog.mock.lastCall[0]).toMatchObject({
      mode: 'time',
      value: VALUE,
      is24Hour: true,
    })
  })

  it('reports the selected time', () => {
    const onChange = renderPicker('android')
    fireEvent.press(screen.getByRole('button', { name: /time/i }))

    mockOpenAndroidDialog.mock.lastCall[0].onValueChange({}, SELECTED_TIME)

    expect(onChange).toHaveBeenCalledWith(SELECTED_TIME)
  })
})
