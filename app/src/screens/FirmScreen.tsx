export function FirmScreen(): null {
  return null;
}
