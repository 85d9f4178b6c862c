import express from 'express'
import { describe, expect, it } from 'vitest'
import { startHttpServer } from '../src/http/http-server.js'

describe('startHttpServer', () => {
  it('ends keep-alive for a request that is in flight when it closes', async () => {
    let closePromise
    const app = express().get('/', (_request, response) => {
      setImmediate(() => {
        closePromise = server.close()
        response.sendStatus(204)
      })
    })
    const server = await startHttpServer(app, 0)

    const response = await fetch(`http://127.0.0.1:${server.port}`)
    await closePromise

    expect(response.headers.get('connection')).toBe('close')
  })
})
