import { NOW } from '@test/clock'
import {
  buildCard,
  buildCollections,
  buildMessage,
  buildPreferences,
  buildReply,
  parseValidBackup,
} from '@test/factories'

import { buildBackupFiles } from './backupFiles'

// Each script has 1,000 characters and 3,000 bytes.
const cards = Array.from({ length: 5 }, () => buildCard({ script: '早'.repeat(1000) }))
const messages = [buildMessage(), buildReply(), buildMessage()]
const data = { ...buildCollections({ cards, messages }), preferences: buildPreferences() }

/** More than the backup's character count, and less than its byte count. */
const MAX_SIZE_BYTES = 18_000

describe('buildBackupFiles', () => {
  it('returns one file, named after the date, when the data is within the limit', () => {
    expect(buildBackupFiles(data, NOW)).toMatchObject([
      { fileName: 'hookline-backup-2027-01-09.json' },
    ])
  })

  it('returns numbered files when the byte count exceeds maxSizeBytes', () => {
    expect(buildBackupFiles(data, NOW, MAX_SIZE_BYTES)).toMatchObject([
      { fileName: 'hookline-backup-2027-01-09-file-1-of-2.json' },
      { fileName: 'hookline-backup-2027-01-09-file-2-of-2.json' },
    ])
  })

  it('puts each card and message in exactly one file', () => {
    const files = buildBackupFiles(data, NOW, MAX_SIZE_BYTES)

    const backups = files.map(({ content }) => parseValidBackup(content))
    expect(backups.flatMap((backup) => backup.cards)).toEqual(cards)
    expect(backups.flatMap((backup) => backup.messages)).toEqual(messages)
  })

  it('puts the brands in every file', () => {
    const files = buildBackupFiles(data, NOW, MAX_SIZE_BYTES)

    expect(files.map(({ content }) => parseValidBackup(content).brands)).toEqual([
      data.brands,
      data.brands,
    ])
  })

  it('throws when one record exceeds maxSizeBytes', () => {
    expect(() => buildBackupFiles(data, NOW, 3000)).toThrow('data does not fit')
  })
})
