import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../runtime/runtime-context';
import { Button } from '../../ui/button';
import { GroupedList } from '../../ui/grouped-list';
import { Screen } from '../../ui/screen';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { WeekStrip } from '../../ui/week-strip';
import { useCampusTime } from '../attendance/upcoming-session-queries';
import { useStaffSessions } from './staff-session-queries';
import { StaffSessionRow } from './staff-session-row';

export function SessionListScreen(): ReactNode {
  const { t } = useTranslation('sessions');
  const isAdmin = useUser()?.isAdmin;
  const { today } = useCampusTime();
  const { date = today } = useLocalSearchParams<{ date?: string }>();
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      footer={
        isAdmin && (
          <Button
            label={t('newSession')}
            icon={Plus}
            onPress={() => router.navigate(`/admin/sessions/new?date=${date}`)}
          />
        )
      }
    >
      <GroupedList
        query={useStaffSessions(date)}
        header={
          <WeekStrip
            date={date}
            today={today}
            onChange={(selectedDate) => router.setParams({ date: selectedDate })}
          />
        }
        getKey={(session) => session.id}
        renderItem={(session) => <StaffSessionRow session={session} />}
        emptyState={
          <StateMessage
            graphic={<IconEmblem icon={CalendarClock} />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}
