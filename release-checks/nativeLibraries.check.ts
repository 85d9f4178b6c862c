import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { packages } from '../package-lock.json'
import { expo } from '../package.json'

/** Expo SDK 57 pins an earlier version of each. */
const MINIMUM_VERSIONS = {
  // Earlier versions leave an Android input raised after a system dialog.
  'react-native-keyboard-controller': '1.21.14',
  // Earlier versions drop a settled animated value while the app is inactive.
  'react-native-reanimated': '4.5.5',
}

for (const [name, minimumVersion] of Object.entries(MINIMUM_VERSIONS)) {
  describe(name, () => {
    it(`is locked at ${minimumVersion} or later`, () => {
      const { version } = packages[`node_modules/${name}`]

      assert.ok(version.localeCompare(minimumVersion, 'en', { numeric: true }) >= 0, version)
    })

    it('is not downgraded by expo install --fix', () => {
      assert.ok(expo.install.exclude.includes(name))
    })
  })
}
