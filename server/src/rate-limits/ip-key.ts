import ipaddr from 'ipaddr.js'

/**
 * Returns the rate limit key of `request.ip`, which is undefined once the client has disconnected.
 * An IPv6 client controls a whole /64 subnet, so the subnet is its key.
 */
export function getIpKey(ip = 'disconnected'): string {
  if (!ipaddr.IPv6.isValid(ip)) {
    return ip
  }
  const address = ipaddr.IPv6.parse(ip)
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString()
}
