import type { LocalSetting } from '../../database/local-settings';

interface ReadingSettings {
  arabicFontSize: number;
  isTransliterationShown: boolean;
  isMeaningShown: boolean;
}

export const ARABIC_FONT_SIZES = { minimum: 20, maximum: 48, step: 4 };

export const READING_SETTINGS: LocalSetting<ReadingSettings> = {
  key: 'dhikrReadingSettings',
  defaultValue: { arabicFontSize: 28, isTransliterationShown: true, isMeaningShown: true },
};
