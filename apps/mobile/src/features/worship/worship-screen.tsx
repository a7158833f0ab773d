import { computeWorshipStatus, type WorshipStatus } from '@campus/domain';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../runtime/runtime-context';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { ListSkeleton, Skeleton } from '../../ui/skeleton';
import { RADII } from '../../ui/tokens';
import { DhikrOverview } from '../dhikr/dhikr-overview';
import { LocationPromptCard } from '../prayer/location-prompt-card';
import { NextPrayerCard } from '../prayer/next-prayer-card';
import { usePrayerFormatters } from '../prayer/use-prayer-formatters';
import { FastCard } from '../ramadan/fast-card';
import { RamadanOverview } from '../ramadan/ramadan-overview';
import { useCurrentMinuteMs } from './use-current-minute';
import { useWorshipSettings } from './use-worship-settings';

function MainCard({
  status: { fast, prayerDay, today },
  nowMs,
}: {
  status: WorshipStatus;
  nowMs: number;
}): ReactNode {
  if (!prayerDay) return <LocationPromptCard />;
  const cardProps = { day: prayerDay, today, nowMs };
  return fast ? <FastCard {...cardProps} fast={fast} /> : <NextPrayerCard {...cardProps} />;
}

function WorshipSkeleton(): ReactNode {
  return (
    <Column gap={12}>
      <Skeleton height={272} radius={RADII.sheet} />
      <ListSkeleton rowCount={1} />
    </Column>
  );
}

export function WorshipScreen(): ReactNode {
  const { t } = useTranslation(['common', 'reminders']);
  const { formatHijriDate } = usePrayerFormatters();
  const { queryClient } = useUserScope();
  const settings = useWorshipSettings();
  const nowMs = useCurrentMinuteMs();
  const status = settings.data && computeWorshipStatus(settings.data, nowMs);

  return (
    <Screen
      isTab
      title={t('tabs.worship')}
      subtitle={status && formatHijriDate(status.hijriDate, status.isHijriDateEstimated)}
      actions={
        <IconButton
          icon={Bell}
          label={t('reminders:title')}
          isTinted
          onPress={() => router.navigate('/worship/reminders')}
        />
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <QueryContent query={{ ...settings, data: status }} skeleton={<WorshipSkeleton />}>
        {(loadedStatus) => (
          <Column gap={12}>
            <MainCard status={loadedStatus} nowMs={nowMs} />
            <RamadanOverview status={loadedStatus} />
          </Column>
        )}
      </QueryContent>
      <DhikrOverview />
    </Screen>
  );
}
