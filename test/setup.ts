import { configureGlobal } from 'fast-check'
import failOnConsole from 'jest-fail-on-console'

import { NOW } from './clock'

failOnConsole()
configureGlobal({ seed: 20270109 })

beforeEach(() => {
  jest.useFakeTimers({ now: NOW })
})
