export function FirmsScreen(): null {
  return null;
}
