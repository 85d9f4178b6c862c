import fc from 'fast-check'

import { buildBackupText, buildCard } from '@test/factories'
import backupFixture from '@test/fixtures/backup-v1.json'

import { parseBackup } from './parseBackup'
import { MAX_SKIPPED_RECORD_COUNT } from './parseRecords'

const card = buildCard({ title: 'Caffè ☕️ 早い 🎬', script: 'Line one\r\nLine two\n' })
const backupText = buildBackupText({ cards: [card] })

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
    expect(parseBackup(backupText)).toMatchObject({ success: true, backup: { cards: [card] } })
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
  ])('returns the same backup for a file with %s', (_description, text) => {
    expect(text).not.toBe(backupText)
    expect(parseBackup(text)).toEqual(parseBackup(backupText))
  })

  it.each([
    ['empty', 'an empty file', ' \n'],
    ['notBackup', 'plain text', 'Shopping list'],
    ['notBackup', 'the JSON of another app', '{"formatVersion":1,"cards":[]}'],
    ['notBackup', 'a JSON array', '[]'],
    ['notBackup', 'JSON null', 'null'],
    ['newerVersion', 'a newer format', replaceFields({ formatVersion: 3, cards: {} })],
  ])('returns %s for %s', (code, _name, text) => {
    expect(parseBackup(text)).toEqual({ success: false, error: { code } })
  })

  it('returns invalidJson for a file that is truncated at any length', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: backupText.length - 1 }), (length) => {
        const result = parseBackup(backupText.slice(0, length))

        expect(result).toEqual({ success: false, error: { code: 'invalidJson' } })
      }),
    )
  })

  it('normalises the timestamps of every kind of record', () => {
    const text = JSON.stringify(backupFixture)

    expect(parseBackup(text.replaceAll('.000Z', '+00:00'))).toMatchObject({
      success: true,
      backup: backupFixture,
    })
  })

  it.each([
    ['without a UTC offset', '2027-01-02T09:00:00'],
    ['with an invalid date', '2027-02-30T09:00:00Z'],
  ])('rejects a timestamp %s', (_description, exportedAt) => {
    const text = replaceFields({ exportedAt })

    expect(parseBackup(text)).toMatchObject({
      error: { code: 'invalidValue', path: ['exportedAt'] },
    })
  })

  it('rejects a file that was saved as Latin-1', () => {
    const bytes = Buffer.from(buildBackupText({ cards: [buildCard({ title: 'Caffè' })] }), 'latin1')

    expect(parseBackup(bytes.toString())).toEqual({ success: false, error: { code: 'notUtf8' } })
  })

  it('keeps a replacement character that was in the exported text', () => {
    const cards = [buildCard({ title: 'Caff\uFFFD' })]

    expect(parseBackup(buildBackupText({ cards }))).toMatchObject({ backup: { cards } })
  })

  it('returns the path of an invalid value outside the records', () => {
    const text = backupText.replace('"system"', '"sepia"')

    expect(parseBackup(text)).toEqual({
      success: false,
      error: { code: 'invalidValue', path: ['preferences', 'appearance'] },
    })
  })

  it('rejects a file with more than MAX_SKIPPED_RECORD_COUNT invalid records', () => {
    const text = replaceFields({ cards: Array(MAX_SKIPPED_RECORD_COUNT + 1).fill(0) })

    expect(parseBackup(text)).toEqual({ success: false, error: { code: 'tooManyInvalidRecords' } })
  })
})
