import type { Dhikr } from '@campus/domain';
import type { ReactNode } from 'react';
import { useLocalSetting } from '../../runtime/use-local-setting';
import { ArabicText } from '../../ui/arabic-text';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { READING_SETTINGS } from './reading-settings';

// A longer meaning is a paragraph, which is hard to read when it is centred.
const MAX_CENTERED_MEANING_LENGTH = 110;

interface DhikrTextProps {
  dhikr: Dhikr;
  /** Multiplies the user's Arabic font size. */
  arabicScale?: number;
}

/** The parts of a dhikr that the reading settings show, followed by its citation. */
export function DhikrText({ dhikr, arabicScale = 1 }: DhikrTextProps): ReactNode {
  const [{ arabicFontSize, isTransliterationShown, isMeaningShown }] = useLocalSetting(READING_SETTINGS);
  const { arabic, transliteration, meaning, citation } = dhikr;
  const align = meaning.length <= MAX_CENTERED_MEANING_LENGTH ? 'center' : undefined;
  return (
    <Column gap={8}>
      {arabic !== '' && <ArabicText fontSize={arabicFontSize * arabicScale}>{arabic}</ArabicText>}
      {isTransliterationShown && transliteration !== '' && (
        <Text color="accent" align={align}>
          {transliteration}
        </Text>
      )}
      {isMeaningShown && meaning !== '' && (
        <Text color="textSecondary" align={align}>
          {meaning}
        </Text>
      )}
      {citation !== null && (
        <Text variant="caption" align={align}>
          {citation}
        </Text>
      )}
    </Column>
  );
}
