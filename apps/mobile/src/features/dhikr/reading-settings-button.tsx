import { getBundledDhikr } from '@campus/domain';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { useLocalSetting } from '../../runtime/use-local-setting';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { SwitchRow } from '../../ui/selection-rows';
import { Sheet } from '../../ui/sheet';
import { Stepper } from '../../ui/stepper';
import { ThemeProvider } from '../../ui/theme';
import { DhikrText } from './dhikr-text';
import { ARABIC_FONT_SIZES, READING_SETTINGS } from './reading-settings';

function FontSizeStepper({
  value,
  onChange,
}: {
  value: number;
  onChange: (value: number) => void;
}): ReactNode {
  const { t } = useTranslation('dhikr');
  const { minimum, maximum, step } = ARABIC_FONT_SIZES;
  return (
    <Stepper
      value={value}
      valueText={String(value)}
      minimum={minimum}
      maximum={maximum}
      decrementLabel={t('reading.smaller')}
      incrementLabel={t('reading.larger')}
      onStep={(direction) => onChange(value + direction * step)}
    />
  );
}

function ReadingSettingsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('dhikr');
  const sampleDhikr = getBundledDhikr('subhanallah', useLanguage());
  const [settings, saveSettings] = useLocalSetting(READING_SETTINGS);
  return (
    <Sheet title={t('reading.title')} onClose={onClose}>
      <Card color="accentTint">
        <DhikrText dhikr={sampleDhikr} />
      </Card>
      <ListGroup>
        <ListRow
          title={t('reading.arabicSize')}
          trailing={
            <FontSizeStepper
              value={settings.arabicFontSize}
              onChange={(arabicFontSize) => saveSettings({ ...settings, arabicFontSize })}
            />
          }
        />
        <SwitchRow
          title={t('transliteration')}
          isOn={settings.isTransliterationShown}
          onChange={(isTransliterationShown) => saveSettings({ ...settings, isTransliterationShown })}
        />
        <SwitchRow
          title={t('meaning')}
          isOn={settings.isMeaningShown}
          onChange={(isMeaningShown) => saveSettings({ ...settings, isMeaningShown })}
        />
      </ListGroup>
    </Sheet>
  );
}

/** The sheet keeps the standard theme when the button is on the tasbih's deep surface. */
export function ReadingSettingsButton(): ReactNode {
  const { t } = useTranslation('dhikr');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={ALargeSmall} label={t('reading.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ThemeProvider accent="worship">
          <ReadingSettingsSheet onClose={() => setIsOpen(false)} />
        </ThemeProvider>
      )}
    </>
  );
}
