import {
  computeCurrentPrayerDay,
  REMINDER_GROUPS,
  REMINDER_KINDS_BY_GROUP,
  type ReminderKind,
} from '@campus/domain';
import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../runtime/runtime-context';
import { useSettingQuery } from '../../runtime/use-local-setting';
import { ListGroup } from '../../ui/list-group';
import { Notice } from '../../ui/notice';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useCurrentMinuteMs } from '../worship/use-current-minute';
import { useWorshipSettings } from '../worship/use-worship-settings';
import { REMINDER_PREFERENCES, useNotificationAccess } from './reminder-queries';
import { ReminderRow } from './reminder-row';
import { SahurLeadRow } from './sahur-lead-row';
import { useRestrictionRemedy } from './use-restriction-remedy';

function ReminderGroups({ enabledKinds }: { enabledKinds: ReminderKind[] }): ReactNode {
  const { t } = useTranslation(['reminders', 'prayer']);
  const isGuest = useUser() === null;
  const getRemedy = useRestrictionRemedy();
  const { data: access = 'granted' } = useNotificationAccess();
  const location = useWorshipSettings().data?.location;
  const nowMs = useCurrentMinuteMs();
  const prayerDay = location ? computeCurrentPrayerDay(location, nowMs) : undefined;

  return (
    <>
      {enabledKinds.length > 0 && access !== 'granted' && (
        <Notice icon={BellOff} tone="warning" {...getRemedy(access)} />
      )}
      {location === null && (
        <Notice
          icon={MapPinOff}
          tone="warning"
          message={t('noLocation')}
          action={{
            label: t('prayer:noLocation.action'),
            onPress: () => router.navigate('/worship/location'),
          }}
        />
      )}
      {REMINDER_GROUPS.filter((group) => group !== 'attendance' || !isGuest).map((group) => (
        <Section key={group} title={t(`groups.${group}`)}>
          <ListGroup>
            {REMINDER_KINDS_BY_GROUP[group].flatMap((kind) => [
              <ReminderRow
                key={kind}
                kind={kind}
                isEnabled={enabledKinds.includes(kind)}
                prayerDay={prayerDay}
              />,
              kind === 'sahur' && enabledKinds.includes(kind) && <SahurLeadRow key="sahurLead" />,
            ])}
          </ListGroup>
        </Section>
      ))}
      <Text variant="secondary">{t('footnote')}</Text>
    </>
  );
}

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation('reminders');
  return (
    <Screen title={t('title')}>
      <QueryContent query={useSettingQuery(REMINDER_PREFERENCES)}>
        {({ enabledKinds }) => <ReminderGroups enabledKinds={enabledKinds} />}
      </QueryContent>
    </Screen>
  );
}
