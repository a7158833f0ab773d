export function RunScreen(): null {
  return null;
}
