import type { Language } from '../common/language.ts';
import type { CustomDhikr } from './dhikr-records.ts';
import { RECITATIONS, type RecitationId } from './recitations/index.ts';

/** A bundled or custom dhikr in one language. */
export interface Dhikr extends CustomDhikr {
  id: string;
  /** Null for a custom dhikr. */
  citation: string | null;
}

export function getBundledDhikr(id: RecitationId, language: Language): Dhikr {
  const { title, meaning, ...recitation } = RECITATIONS[id];
  return { ...recitation, id, title: title[language], meaning: meaning[language] };
}

export function listBundledDhikr(language: Language): Dhikr[] {
  return (Object.keys(RECITATIONS) as RecitationId[]).map((id) => getBundledDhikr(id, language));
}

export function isCustomDhikr(dhikr: Dhikr): boolean {
  return dhikr.citation === null;
}
