import {
  computePrayerDay,
  formatCoordinates,
  getDateAtLocation,
  getUpcomingRamadanYear,
  resolveRamadanPeriod,
  type PrayerSettings,
  type ZonedPrayerLocation,
} from '@campus/domain';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeepCard } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { Column } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { RamadanDatesEditor } from '../ramadan/ramadan-dates-editor';
import { useCurrentMinuteMs } from '../worship/use-current-minute';
import { PrayerTimeStrip } from './prayer-card';
import { useAdminPrayerSettings, useSaveAnnouncement } from './prayer-queries';
import { usePrayerFormatters } from './use-prayer-formatters';

function openLocationForm(): void {
  router.navigate('/admin/prayer/location');
}

function LocationSummary({ location, today }: { location: ZonedPrayerLocation; today: string }): ReactNode {
  const { t } = useTranslation('prayer');
  return (
    <Column gap={12}>
      <DeepCard hue="attendance" gap={8}>
        <Text variant="bodyStrong">{t('admin.todayTimes')}</Text>
        <PrayerTimeStrip day={computePrayerDay(location, today)} />
      </DeepCard>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={MapPin} />}
          title={t('admin.location')}
          subtitle={t(`methods.${location.method}`)}
          onPress={openLocationForm}
        >
          {location.method === 'kemenag' && (
            <Text variant="secondary">{t(location.isHighland ? 'tables.highland' : 'tables.lowland')}</Text>
          )}
          <Text variant="caption">{formatCoordinates(location)}</Text>
        </ListRow>
      </ListGroup>
    </Column>
  );
}

function SettingsSummary({ settings }: { settings: PrayerSettings }): ReactNode {
  const { t } = useTranslation('prayer');
  const { formatRamadanTitle } = usePrayerFormatters();
  const location = settings.location && { ...settings.location, utcOffsets: settings.utcOffsets };
  const today = getDateAtLocation(location, useCurrentMinuteMs());
  const hijriYear = getUpcomingRamadanYear(today);
  const overrides = { announced: settings.announcements, personal: [] };
  return (
    <>
      {location ? (
        <LocationSummary location={location} today={today} />
      ) : (
        <Notice
          icon={MapPinOff}
          tone="warning"
          message={t('admin.noLocation')}
          action={{ label: t('admin.setLocation'), onPress: openLocationForm }}
        />
      )}
      <Section title={formatRamadanTitle(resolveRamadanPeriod(overrides, hijriYear))}>
        <RamadanDatesEditor
          source="announced"
          hijriYear={hijriYear}
          overrides={overrides}
          mutation={useSaveAnnouncement()}
        />
      </Section>
    </>
  );
}

export function AdminPrayerScreen(): ReactNode {
  const { t } = useTranslation('prayer');
  const query = useAdminPrayerSettings();
  return (
    <Screen title={t('admin.title')} onRefresh={query.refetch}>
      <QueryContent query={query}>{(settings) => <SettingsSummary settings={settings} />}</QueryContent>
    </Screen>
  );
}
