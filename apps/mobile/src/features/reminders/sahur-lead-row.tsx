import { MINUTE_MS } from '@campus/domain';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useLocalSetting } from '../../runtime/use-local-setting';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { OptionSheet } from '../../ui/option-sheet';
import { REMINDER_PREFERENCES } from './reminder-queries';

const LEAD_OPTIONS_MINUTES = [30, 45, 60, 90, 120];

export function SahurLeadRow(): ReactNode {
  const { t } = useTranslation('reminders');
  const { formatDuration } = useFormatters();
  const [preferences, savePreferences] = useLocalSetting(REMINDER_PREFERENCES);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const formatLead = (minutes: number): string =>
    t('sahurLead.value', { duration: formatDuration(minutes * MINUTE_MS) });
  return (
    <>
      <ListRow
        leading={<IconTile icon={AlarmClock} />}
        title={t('sahurLead.title')}
        subtitle={formatLead(preferences.sahurLeadMinutes)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('sahurLead.title')}
          options={LEAD_OPTIONS_MINUTES.map((value) => ({ value, label: formatLead(value) }))}
          value={preferences.sahurLeadMinutes}
          onChange={(sahurLeadMinutes) => savePreferences({ ...preferences, sahurLeadMinutes })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
