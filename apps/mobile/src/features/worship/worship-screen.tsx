import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';
import { DhikrOverview } from '../dhikr/dhikr-overview';

export function WorshipScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('tabs.worship')}>
      <DhikrOverview />
    </Screen>
  );
}
