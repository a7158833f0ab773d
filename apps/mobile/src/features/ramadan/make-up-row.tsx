import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';

export function useRemainingFastsText(remainingCount: number): string {
  const { t } = useTranslation('ramadan');
  if (remainingCount === 0) return t('makeUp.noneRemaining');
  return remainingCount === 1 ? t('makeUp.oneRemaining') : t('makeUp.manyRemaining', { remainingCount });
}

export function MakeUpRow({ remainingCount }: { remainingCount: number }): ReactNode {
  const { t } = useTranslation('ramadan');
  return (
    <ListRow
      leading={<IconTile icon={CalendarSync} tone={remainingCount > 0 ? 'warning' : 'accent'} />}
      title={t('makeUp.title')}
      subtitle={useRemainingFastsText(remainingCount)}
      onPress={() => router.navigate('/worship/ramadan/make-up')}
    />
  );
}
