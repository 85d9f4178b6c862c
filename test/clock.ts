/** An hour ahead of UTC in winter, with daylight saving, so that UTC mistakes fail a test. */
export const TIME_ZONE = 'Europe/Rome'

/** The time at which every test starts: Saturday 9 January 2027, 10:00 in `TIME_ZONE`. */
export const NOW = new Date('2027-01-09T09:00:00.000Z')
