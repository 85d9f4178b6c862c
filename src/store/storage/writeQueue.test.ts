import { createFakeStorage } from '@test/fakes/storage'

import { createWriteQueue, RETRY_DELAY_MS, WRITE_DELAY_MS } from './writeQueue'

function createQueue() {
  const storage = createFakeStorage()
  const multiSet = jest.spyOn(storage, 'multiSet')
  const queue = createWriteQueue(storage, { onSuccess: jest.fn(), onError: jest.fn() })
  return { storage, multiSet, queue }
}

describe('createWriteQueue', () => {
  it('writes only the last value that a key received within the delay', async () => {
    const { multiSet, queue } = createQueue()

    queue.enqueue('key', 'first')
    queue.enqueue('key', 'second')
    await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS)

    expect(multiSet.mock.calls).toEqual([[[['key', '"second"']]]])
  })

  it('removes a key whose value is null', async () => {
    const { storage, queue } = createQueue()
    storage.values.set('key', '1')

    queue.enqueue('key', null)
    await queue.flush()

    expect(storage.values.has('key')).toBe(false)
  })

  it('resolves flush to false when the write fails', async () => {
    const { multiSet, queue } = createQueue()
    multiSet.mockRejectedValueOnce(new Error('Disk full'))

    queue.enqueue('key', 1)

    await expect(queue.flush()).resolves.toBe(false)
  })

  it('retries a failed write', async () => {
    const { storage, multiSet, queue } = createQueue()
    multiSet.mockRejectedValueOnce(new Error('Disk full'))

    queue.enqueue('key', 1)
    await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS + RETRY_DELAY_MS)

    expect(storage.values.get('key')).toBe('1')
  })

  it('keeps a value that was queued during a failed write', async () => {
    const { storage, multiSet, queue } = createQueue()
    multiSet.mockImplementationOnce(async () => {
      queue.enqueue('key', 'newer')
      throw new Error('Disk full')
    })

    queue.enqueue('key', 'older')
    await queue.flush()
    await queue.flush()

    expect(storage.values.get('key')).toBe('"newer"')
  })
})
