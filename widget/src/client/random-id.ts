/** A version 4 UUID. `crypto.randomUUID` is missing on sites that are served without TLS. */
export function randomId(): string {
  const [...bytes] = crypto.getRandomValues(new Uint8Array(31));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot) => {
    const digit = (bytes.pop() ?? 0) % 16;
    return (slot === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
