import { describe, expect, it } from 'vitest'
import { getIpKey } from '../src/rate-limits/ip-key.js'

describe('getIpKey', () => {
  it('returns an IPv4 address unchanged', () => {
    expect(getIpKey('192.0.2.1')).toBe('192.0.2.1')
  })

  it('converts an IPv4-mapped address to IPv4', () => {
    expect(getIpKey('::ffff:192.0.2.1')).toBe('192.0.2.1')
  })

  it('reduces an IPv6 address to its /64 subnet', () => {
    expect(getIpKey('2001:db8:1:2:3:4:5:6')).toBe('2001:db8:1:2::')
  })

  it('ignores the zone of a link-local address', () => {
    expect(getIpKey('fe80::1%eth0')).toBe('fe80::')
  })
})
