import { execFileSync } from 'node:child_process'

interface RunOptions {
  cwd?: string
  env?: Record<string, string>
}

/** Runs the Expo CLI without network access. Throws an error with its stderr when it fails. */
export function runExpo(args: string[], { cwd, env }: RunOptions): void {
  execFileSync('npx', ['expo', ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'pipe',
  })
}
