import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';
import { IconEmblem, StateMessage } from '../../ui/state-message';

/** Replaces a screen that needs a term while there is none. */
export function MissingTermScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation('terms');
  return (
    <Screen title={title}>
      <StateMessage
        graphic={<IconEmblem icon={CalendarRange} />}
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('missing.action'), onPress: () => router.navigate('/admin/terms/new') }}
      />
    </Screen>
  );
}
