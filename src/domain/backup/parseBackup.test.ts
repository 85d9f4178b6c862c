import fc from 'fast-check'

import { buildBackupText } from '@test/backupFactories'
import { buildCard } from '@test/factories'

import { parseBackup } from './parseBackup'

const card = buildCard({ title: 'Caffè ☕️ 早い 🎬', script: 'Line one\r\nLine two\n' })
const backupText = buildBackupText({ cards: [card] })

function parseText(text: string) {
  return parseBackup(new TextEncoder().encode(text))
}

function replaceFields(fields: object) {
  return JSON.stringify({ ...JSON.parse(backupText), ...fields })
}

/** Serialises the backup again, with `transform` applied to every object in it. */
function transformObjects(transform: (value: object) => object) {
  return JSON.stringify(JSON.parse(backupText), (_key, value) =>
    value?.constructor === Object ? transform(value) : value,
  )
}

describe('parseBackup', () => {
  it('returns the records of a valid file', () => {
    expect(parseText(backupText)).toMatchObject({ success: true, backup: { cards: [card] } })
  })

  it.each([
    ['a byte order mark', `\uFEFF${backupText}`],
    ['CRLF line endings', `${backupText}\n`.replaceAll('\n', '\r\n')],
    ['timestamps with a UTC offset', backupText.replaceAll('T09:00:00.000Z', ' 14:30:00+05:30')],
    ['no indentation', replaceFields({})],
    [
      'reordered keys',
      transformObjects((value) => Object.fromEntries(Object.entries(value).reverse())),
    ],
    ['unknown keys', transformObjects((value) => ({ ...value, comment: 'checked' }))],
  ])('returns the same backup for a file with %s', (_name, text) => {
    expect(text).not.toBe(backupText)
    expect(parseText(text)).toEqual(parseText(backupText))
  })

  it.each([
    ['empty', 'an empty file', ' \n'],
    ['notBackup', 'plain text', 'Shopping list'],
    ['notBackup', 'the JSON of another app', '{"formatVersion":1,"cards":[]}'],
    ['notBackup', 'a JSON array', '[]'],
    ['notBackup', 'JSON null', 'null'],
    ['newerVersion', 'a newer format', replaceFields({ formatVersion: 2, cards: {} })],
  ])('returns %s for %s', (code, _name, text) => {
    expect(parseText(text)).toEqual({ success: false, error: { code } })
  })

  it('returns invalidJson for a file that is truncated at any byte', () => {
    const bytes = new TextEncoder().encode(
      buildBackupText({ cards: [buildCard({ script: '🎬'.repeat(200) })] }),
    )

    fc.assert(
      fc.property(fc.integer({ min: 1, max: bytes.length - 1 }), (byteCount) => {
        const result = parseBackup(bytes.subarray(0, byteCount))

        expect(result).toEqual({ success: false, error: { code: 'invalidJson' } })
      }),
    )
  })

  it.each([
    ['Latin-1', Buffer.from(buildBackupText({ cards: [buildCard({ title: 'Caffè' })] }), 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${backupText}`, 'utf16le')],
  ])('returns notUtf8 for a file in %s', (_name, bytes) => {
    expect(parseBackup(bytes)).toEqual({ success: false, error: { code: 'notUtf8' } })
  })

  it('rejects a timestamp without a UTC offset', () => {
    const text = replaceFields({ exportedAt: '2027-01-02T09:00:00' })

    expect(parseText(text)).toMatchObject({ error: { code: 'invalidValue', path: ['exportedAt'] } })
  })

  it('returns the path of the first invalid value', () => {
    const text = replaceFields({ cards: [card, { ...card, status: 'filmed' }] })

    expect(parseText(text)).toEqual({
      success: false,
      error: { code: 'invalidValue', path: ['cards', 1, 'status'] },
    })
  })
})
