export const CODE_LENGTH = 6;

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

/** Catches typing mistakes only. The server decides whether an address is valid. */
export function isPlausibleEmail(email: string): boolean {
  return /^[^\s@]+@[^\s@.]+\.[^\s@]+$/.test(email);
}

/** Returns the code in a field's `text`. Digits typed or pasted after a complete `previousCode` replace it. */
export function extractCode(text: string, previousCode: string): string {
  // NFKC converts the full-width digits of Chinese and Japanese keyboards.
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isAppended =
    previousCode.length === CODE_LENGTH && digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return (isAppended ? digits.slice(CODE_LENGTH) : digits).slice(0, CODE_LENGTH);
}
