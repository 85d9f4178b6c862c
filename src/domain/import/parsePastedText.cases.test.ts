import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { removeDirections } from '@/domain/script/directions'
import { getSpokenText } from '@/domain/script/spokenText'

import { parsePastedText } from './parsePastedText'

interface ExpectedCard {
  title: string | null
  spokenText: string
  stepIncludes: string[]
  caption: string
  hashtags: string[]
}

const CASE_DIRECTORY = path.join(process.cwd(), 'test/fixtures/paste')
const CASE_NAMES = readdirSync(CASE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.txt'))
  .map((fileName) => path.basename(fileName, '.txt'))

function readCaseFile(fileName: string) {
  return readFileSync(path.join(CASE_DIRECTORY, fileName), 'utf8')
}

function normalizeSpeech(text: string) {
  return removeDirections(text)
    .toLowerCase()
    .match(/\p{Script=Han}|[\p{L}\p{N}]+/gu)
    ?.join(' ')
}

it.each(CASE_NAMES)('reads %s', (name) => {
  const expectedCards: ExpectedCard[] = JSON.parse(readCaseFile(`${name}.json`)).cards

  const cards = parsePastedText(readCaseFile(`${name}.txt`))

  expect(
    cards.map((card) => ({ ...card, speech: normalizeSpeech(getSpokenText(card)) })),
  ).toMatchObject(
    expectedCards.map(({ title, spokenText, stepIncludes, caption, hashtags }) => ({
      title: title ?? '',
      speech: normalizeSpeech(spokenText),
      steps: expect.arrayContaining(stepIncludes.map((text) => expect.stringContaining(text))),
      caption,
      hashtags,
    })),
  )
})
