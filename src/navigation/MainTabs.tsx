import type { ReactElement } from 'react'

import { CalendarScreen } from '@/features/calendar'
import { ChatScreen } from '@/features/chat'
import { HomeScreen } from '@/features/home'
import { LibraryScreen } from '@/features/library'

import { createTabNavigator } from './createTabNavigator'
import type { TabParamList } from './routes'

const Tab = createTabNavigator<TabParamList>()

export function MainTabs(): ReactElement {
  return (
    <Tab.Navigator>
      <Tab.Screen name="Home" component={HomeScreen} options={{ title: 'Home', icon: 'home' }} />
      <Tab.Screen
        name="Chat"
        component={ChatScreen}
        options={{ title: 'Chat', icon: 'message-circle' }}
      />
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={{ title: 'Library', icon: 'layers' }}
      />
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={{ title: 'Calendar', icon: 'calendar' }}
      />
    </Tab.Navigator>
  )
}
