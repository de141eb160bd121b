export type Box = Record<'left' | 'right' | 'top' | 'bottom', number>;

export function buildBoxPath({ left, right, top, bottom }: Box): string {
  return `M${left},${top}H${right}V${bottom}H${left}Z`;
}
