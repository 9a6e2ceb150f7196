/** As opposed to a business-scoped user id, such as `US.1349`. */
export const isPhoneId = (id: string) => /^\d+$/.test(id);

/** WhatsApp still drops the ninth digit of Brazil's mobile numbers, and keeps Mexico's old 1. */
export function dialledForm(id: string): string {
  return id.replace(/^(55\d\d)([6-9]\d{7})$/, '$19$2').replace(/^521(\d{10})$/, '52$1');
}

/** The id itself, then the other ways in which the same number is written. */
export function spellings(id: string): string[] {
  const dialled = dialledForm(id);
  const old = dialled.replace(/^(55\d\d)9([6-9]\d{7})$/, '$1$2').replace(/^52(\d{10})$/, '521$1');
  return [...new Set([id, dialled, old])];
}
