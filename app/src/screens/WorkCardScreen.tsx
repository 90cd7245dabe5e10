export function WorkCardScreen(): null {
  return null;
}
