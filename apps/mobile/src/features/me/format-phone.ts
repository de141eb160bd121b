/** `138 0000 0000`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\d{3})(\d{4})/, '$1 $2 ');
}
