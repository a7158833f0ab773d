import { JUZ_STEP } from '@campus/domain';

const FRACTIONS = ['', '¼', '½', '¾'];

/** "0", "½" or "3¼". */
export function formatJuzCount(juzCount: number): string {
  const fraction = FRACTIONS[(juzCount % 1) / JUZ_STEP] ?? '';
  return juzCount > 0 && juzCount < 1 ? fraction : `${Math.floor(juzCount)}${fraction}`;
}
