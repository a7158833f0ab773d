import type { LucideIcon } from 'lucide-react-native';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Preferences } from '../../runtime/preferences';
import { usePreferences, useRuntime } from '../../runtime/runtime-context';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { OptionSheet, type Option } from '../../ui/option-sheet';

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  icon: LucideIcon;
  title: string;
  options: Option<Preferences[Name]>[];
}

function PreferenceRow<Name extends keyof Preferences>({
  name,
  icon,
  title,
  options,
}: PreferenceRowProps<Name>): ReactNode {
  const { preferences } = useRuntime();
  const value = usePreferences()[name];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={(selectedValue) => void preferences.updatePreferences({ [name]: selectedValue })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function LanguageRow(): ReactNode {
  const { t } = useTranslation('profile');
  return (
    <PreferenceRow
      name="language"
      icon={Languages}
      title={t('language')}
      options={[
        { value: 'system', label: t('followPhone') },
        { value: 'en', label: 'English' },
        { value: 'id', label: 'Bahasa Indonesia' },
      ]}
    />
  );
}

export function ThemeRow(): ReactNode {
  const { t } = useTranslation('profile');
  return (
    <PreferenceRow
      name="theme"
      icon={SunMoon}
      title={t('theme')}
      options={[
        { value: 'system', label: t('followPhone') },
        { value: 'light', label: t('light') },
        { value: 'dark', label: t('dark') },
      ]}
    />
  );
}
