export function ClientScreen(): null {
  return null;
}
