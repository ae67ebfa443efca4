/** Returns `host` and each of its parent domains. */
export function listEnclosingDomains(host: string): string[] {
  const domains = [host]
  for (let index = host.indexOf('.'); index !== -1; index = host.indexOf('.', index + 1)) {
    domains.push(host.slice(index + 1))
  }
  return domains
}
