import { getScriptLines } from './scriptLines'

const FIVE_WORDS = 'Wash your hair with care.'

describe('getScriptLines', () => {
  it('starts the first line after the hook', () => {
    expect(getScriptLines({ hook: FIVE_WORDS, script: 'Six.' })).toEqual([
      { text: 'Six.', startSec: 2 },
    ])
  })

  it('starts at zero when the script opens with the hook', () => {
    expect(getScriptLines({ hook: FIVE_WORDS, script: `${FIVE_WORDS}\r\n\r\nSix.` })).toEqual([
      { text: FIVE_WORDS, startSec: 0 },
      { text: 'Six.', startSec: 2 },
    ])
  })

  it('starts a line after the pause before it', () => {
    expect(getScriptLines({ hook: '', script: '[Pause 3 s]\nSix.' })[1]?.startSec).toBe(3)
  })

  it('gives no start time to a direction, also across lines', () => {
    expect(getScriptLines({ hook: '', script: '[Smile,\nthen wave]' })).toEqual([
      { text: '[Smile, then wave]', startSec: null },
    ])
  })
})
