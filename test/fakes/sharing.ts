import type { SharingService } from '@/services/sharing'

export function createFakeSharingService(): jest.Mocked<SharingService> {
  return {
    shareText: jest.fn().mockResolvedValue(undefined),
    shareFile: jest.fn().mockResolvedValue(undefined),
    sharePdf: jest.fn().mockResolvedValue(undefined),
    shareVideo: jest.fn().mockResolvedValue(undefined),
    copyText: jest.fn().mockResolvedValue(undefined),
    readClipboardText: jest.fn().mockResolvedValue(''),
    deleteTemporaryFiles: jest.fn().mockResolvedValue(undefined),
  }
}
