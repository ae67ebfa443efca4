import { parse } from '@ast-grep/napi'

const NETWORK_APIS =
  'fetch|XMLHttpRequest|WebSocket|WebTransport|EventSource|RTCPeerConnection|sendBeacon|importScripts'

/** Returns the network APIs that the code in `source` refers to. Comments and strings do not count. */
export function findNetworkApis(source: string) {
  if (!new RegExp(`\\b(${NETWORK_APIS})\\b`).test(source)) return []
  const kinds = ['identifier', 'property_identifier', 'shorthand_property_identifier_pattern']
  const nodes = parse('Tsx', source)
    .root()
    .findAll({ rule: { any: kinds.map(kind => ({ kind })), regex: `^(${NETWORK_APIS})$` } })
  return [...new Set(nodes.map(node => node.text()))]
}
