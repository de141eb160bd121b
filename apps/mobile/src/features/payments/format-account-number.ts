/** `1000 0000 0000 1234`. */
export function formatAccountNumber(accountNumber: string): string {
  return accountNumber.replace(/\d{4}(?=\d)/g, '$& ');
}
