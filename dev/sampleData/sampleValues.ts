import { addDays } from 'date-fns/addDays'
import { set } from 'date-fns/set'

const ID_GROUPS = { brand: '8000', clip: '8001', message: '8002', step: '8003', card: '8007' }

/** Returns a fixed UUID, so that loading the sample data again replaces it. */
export function createSampleId(recordType: keyof typeof ID_GROUPS, idNumber: number): string {
  return `00000000-0000-4000-${ID_GROUPS[recordType]}-${String(idNumber).padStart(12, '0')}`
}

/** Returns the local `time` ("16:30") of the day that is `dayOffset` days after `now`. */
export function createTimestamp(now: Date, dayOffset: number, time: string): string {
  const [hours, minutes] = time.split(':').map(Number)
  return set(addDays(now, dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 }).toISOString()
}
