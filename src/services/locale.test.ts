function importWithRegion(regionCode: string | null) {
  jest.resetModules()
  jest.requireMock('expo-localization').getLocales.mockReturnValue([{ regionCode }])
  return jest.requireActual('./locale')
}

describe('dateSettings', () => {
  it('puts the month first in the US', () => {
    expect(importWithRegion('US').dateSettings.isMonthFirst).toBe(true)
  })

  it.each(['GB', 'IT', 'BR', 'MX'])('puts the day first in %s', (regionCode) => {
    expect(importWithRegion(regionCode).dateSettings.isMonthFirst).toBe(false)
  })

  it.each([null, '', '419', 'US_POSIX'])('puts the day first for regionCode %p', (regionCode) => {
    expect(importWithRegion(regionCode).dateSettings.isMonthFirst).toBe(false)
  })
})
