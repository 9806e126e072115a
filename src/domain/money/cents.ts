/** Converts an amount with two decimals to the integer in which money is stored and summed. */
export function toCents(amount: number): number {
  return Math.round(amount * 100);
}

export function fromCents(cents: number): number {
  return cents / 100;
}
