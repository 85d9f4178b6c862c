import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const OPENSSL_ARGUMENTS =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem'

/** Creates a self-signed certificate for 127.0.0.1. */
export function createCertificate() {
  const directory = mkdtempSync(path.join(tmpdir(), 'hookline-certificate-'))
  execFileSync('openssl', OPENSSL_ARGUMENTS.split(' '), { cwd: directory, stdio: 'pipe' })
  const filePath = path.join(directory, 'cert.pem')

  return {
    filePath,
    cert: readFileSync(filePath),
    key: readFileSync(path.join(directory, 'key.pem')),
    deleteFiles: () => rmSync(directory, { recursive: true }),
  }
}
