import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useDevice } from '../device/device-context';
import { useForegroundEffect } from '../device/use-foreground-effect';
import { usePreferences } from '../runtime/runtime-context';
import { createI18n, selectLanguage } from './create-i18n';
import { createFormatters } from './formatters';
import { FormattersContext } from './use-formatters';

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const { system } = useDevice();
  const preferences = usePreferences();
  const [phoneLanguage, setPhoneLanguage] = useState(() => selectLanguage(system.getLanguageCodes()));
  // Android does not restart the app when the phone's language changes.
  useForegroundEffect(() => setPhoneLanguage(selectLanguage(system.getLanguageCodes())));

  const language = preferences.language === 'system' ? phoneLanguage : preferences.language;
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(() => createFormatters(i18n.getFixedT(language), language), [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
