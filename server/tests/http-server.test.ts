import express from 'express'
import { describe, expect, it, onTestFinished } from 'vitest'
import { startHttpServer } from '../src/http/http-server.js'

describe('startHttpServer', () => {
  it('keeps an idle connection open for longer than 60 s', async () => {
    const server = await startHttpServer(express(), 0)
    onTestFinished(server.close)

    const response = await fetch(`http://127.0.0.1:${server.port}`)

    expect(response.headers.get('keep-alive')).toBe('timeout=65')
  })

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
