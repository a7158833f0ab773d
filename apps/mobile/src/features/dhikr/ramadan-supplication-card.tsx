export function RamadanSupplicationCard(_props: { occasion: 'iftar' | 'laylatAlQadr' }): null {
  return null;
}
