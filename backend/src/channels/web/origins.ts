/** An empty list allows every site. `*.example.com` covers subdomains, but not example.com. */
export function isAllowedOrigin(origin: string, allowed: string[]): boolean {
  return (
    allowed.length === 0 ||
    allowed.some((pattern) => {
      const [scheme = '', ending] = pattern.split('*');
      return ending ? origin.startsWith(scheme) && origin.endsWith(ending) : origin === pattern;
    })
  );
}
