import {
  createNavigationContainerRef,
  NavigationContainer,
  useRoute,
} from '@react-navigation/native'
import { act, render, screen, userEvent } from '@testing-library/react-native'
import { useState } from 'react'

import { Button, OverlayProvider, Sheet, Text, TextField } from '@/components/ui'

import { createTabNavigator } from './createTabNavigator'

type ParamList = { First: undefined; Second: undefined }

const Tab = createTabNavigator<ParamList>()
const navigationRef = createNavigationContainerRef<ParamList>()

function RouteName() {
  return <Text>{`Route ${useRoute().name}`}</Text>
}

function FirstScreen() {
  const [draft, setDraft] = useState('')
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  return (
    <>
      <TextField label="Draft" value={draft} onChangeText={setDraft} />
      <Button label="Open sheet" onPress={() => setIsSheetVisible(true)} />
      {isSheetVisible && (
        <Sheet title="Options" onClose={() => setIsSheetVisible(false)}>
          <RouteName />
        </Sheet>
      )}
    </>
  )
}

async function openTab(name: string) {
  await userEvent.press(screen.getByRole('tab', { name }))
}

beforeEach(() => {
  render(
    <NavigationContainer ref={navigationRef}>
      <OverlayProvider>
        <Tab.Navigator>
          <Tab.Screen
            name="First"
            component={FirstScreen}
            options={{ title: 'First', icon: 'home' }}
          />
          <Tab.Screen
            name="Second"
            component={RouteName}
            options={{ title: 'Second', icon: 'layers' }}
          />
        </Tab.Navigator>
      </OverlayProvider>
    </NavigationContainer>,
  )
})

describe('createTabNavigator', () => {
  it('does not mount a tab before its first focus', () => {
    expect(screen.queryByText('Route Second', { includeHiddenElements: true })).toBeNull()
  })

  it('selects the pressed tab', async () => {
    await openTab('Second')

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Second')
  })

  it('hides an unfocused tab from screen readers', async () => {
    await openTab('Second')

    expect(screen.queryByLabelText('Draft')).not.toBeOnTheScreen()
  })

  it('keeps the state of an unfocused tab', async () => {
    await userEvent.paste(screen.getByLabelText('Draft'), 'Fringe tips')

    await openTab('Second')
    await openTab('First')

    expect(screen.getByLabelText('Draft')).toHaveDisplayValue('Fringe tips')
  })
})

describe('a sheet in a tab', () => {
  beforeEach(() => userEvent.press(screen.getByRole('button', { name: 'Open sheet' })))

  it('receives the route of its screen', () => {
    expect(screen.getByText('Route First')).toBeOnTheScreen()
  })

  it('is removed while its screen is not focused', () => {
    act(() => navigationRef.navigate('Second'))

    expect(screen.queryByRole('heading', { name: 'Options' })).not.toBeOnTheScreen()
  })
})
