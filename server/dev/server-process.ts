import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface, type Interface } from 'node:readline'
import { DEV_SETTINGS } from './config.js'

export interface ServerProcess {
  url: string
  pid: number
  logLines: Interface
  /** Sends SIGTERM and resolves with the exit code. */
  stop(): Promise<number | null>
}

/** A valid production environment. To send mail or generate cards, override the `.invalid` URL. */
export function buildServerEnvironment(databaseUrl: string): NodeJS.ProcessEnv {
  return {
    PORT: '0',
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'login@example.com',
    SUPPORT_EMAIL: DEV_SETTINGS.supportEmail,
    LOGIN_CODE_SECRET: DEV_SETTINGS.hmacSecret,
    MODEL_BASE_URL: 'http://model.invalid/v1',
    MODEL_NAME: 'fake-model',
    TRUST_CLIENT_PLAN: 'true',
  }
}

/** Runs Node with `nodeArguments`. The first line of its output must be JSON with `port` and `pid`. */
export async function startServerProcess(
  nodeArguments: string[],
  env: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const exitEvent = once(child, 'exit')
  const logLines = createInterface(child.stdout)

  const firstLine = await new Promise<string>((resolve, reject) => {
    logLines.once('line', resolve)
    logLines.once('close', () => reject(new Error('The server exited before listening')))
  })
  const { port, pid } = JSON.parse(firstLine) as { port: number; pid: number }

  return {
    url: `http://127.0.0.1:${port}`,
    pid,
    logLines,
    async stop() {
      child.kill('SIGTERM')
      await exitEvent
      return child.exitCode
    },
  }
}
