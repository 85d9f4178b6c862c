import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

import { createDeviceSharingService } from './sharing'

// jest-expo replaces the native part of expo-file-system with an in-memory file system.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const TEXT_FILE = { fileName: 'Fringe.txt', mimeType: 'text/plain', content: 'Perché ✨' }
const PDF_DOCUMENT = { fileName: 'Fringe.pdf', html: '<p>Fringe</p>' }

const sharing = createDeviceSharingService()

function writeCacheFile(directoryName: string, content = '') {
  const file = new File(Paths.cache, directoryName, 'generated-name')
  file.create({ intermediates: true, overwrite: true })
  file.write(content)
  return file
}

function getExportFile(fileName: string) {
  return new File(Paths.cache, 'Exports', fileName)
}

beforeEach(async () => {
  jest.clearAllMocks()
  jest.mocked(printToFileAsync).mockImplementation(async () => ({
    uri: writeCacheFile('Print', '%PDF').uri,
    numberOfPages: 1,
  }))
  await sharing.deleteTemporaryFiles()
})

describe('shareFile', () => {
  it('shares a file with the given name and MIME type', async () => {
    await sharing.shareFile(TEXT_FILE)

    expect(shareAsync).toHaveBeenCalledWith(getExportFile('Fringe.txt').uri, {
      mimeType: 'text/plain',
      dialogTitle: 'Fringe.txt',
    })
  })

  it('replaces the content of an earlier export with the same name', async () => {
    await sharing.shareFile({ ...TEXT_FILE, content: 'An earlier and longer version' })

    await sharing.shareFile(TEXT_FILE)

    expect(await getExportFile('Fringe.txt').text()).toBe('Perché ✨')
  })
})

describe('sharePdf', () => {
  it('prints the HTML on A4 with margins', async () => {
    await sharing.sharePdf(PDF_DOCUMENT)

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Fringe</p>',
      width: 595,
      height: 842,
      margins: { top: 48, right: 48, bottom: 48, left: 48 },
    })
  })

  it('shares the printed file under the given name', async () => {
    await sharing.sharePdf(PDF_DOCUMENT)

    const file = getExportFile('Fringe.pdf')
    expect(await file.text()).toBe('%PDF')
    expect(shareAsync).toHaveBeenCalledWith(file.uri, {
      mimeType: 'application/pdf',
      dialogTitle: 'Fringe.pdf',
    })
  })

  it('shares the same document twice', async () => {
    await sharing.sharePdf(PDF_DOCUMENT)

    await sharing.sharePdf(PDF_DOCUMENT)

    expect(shareAsync).toHaveBeenCalledTimes(2)
  })

  it('rejects without sharing when printing fails', async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(new Error('ENOSPC'))

    await expect(sharing.sharePdf(PDF_DOCUMENT)).rejects.toThrow('ENOSPC')
    expect(shareAsync).not.toHaveBeenCalled()
  })
})

describe('deleteTemporaryFiles', () => {
  it.each(['Exports', 'Print', 'DocumentPicker'])(
    'deletes the files in %s',
    async (directoryName) => {
      const file = writeCacheFile(directoryName)

      await sharing.deleteTemporaryFiles()

      expect(file.exists).toBe(false)
    },
  )

  it('keeps the camera’s recordings', async () => {
    const file = writeCacheFile('Camera')

    await sharing.deleteTemporaryFiles()

    expect(file.exists).toBe(true)
  })
})
