export function DhikrOverview(): null {
  return null;
}
