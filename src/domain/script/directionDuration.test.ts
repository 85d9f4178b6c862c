import { getDirectionDurationSec } from './directionDuration'

describe('getDirectionDurationSec', () => {
  it.each([
    ['[Pause 3 s]', 3],
    ['[pause 3]', 3],
    ['[Hold for 4 secs]', 4],
    ['[Pause for three seconds]', 3],
    ['[2-second pause]', 2],
    ['[Pausa 1,5 secondi]', 1.5],
    ['［停顿３秒］', 3],
    ['[Pause 900 s]', 60],
  ])('times the pause %s at %d s', (direction, expectedSec) => {
    expect(getDirectionDurationSec(direction)).toBe(expectedSec)
  })

  it.each([
    '[Smile]',
    '[Pause]',
    '[Pause 0 s]',
    '[Hold up 3 fingers]',
    '[Show a 30 s timer]',
    '[Hold up shade 45]',
    '[Hold up two sections]',
    '[Household shot, 5 s]',
  ])('times %s at half a second', (direction) => {
    expect(getDirectionDurationSec(direction)).toBe(0.5)
  })
})
