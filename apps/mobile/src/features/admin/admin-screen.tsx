import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoonStar from 'lucide-react-native/icons/moon-star';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser, useUserScope } from '../../runtime/runtime-context';
import { ListGroup } from '../../ui/list-group';
import { LinkRow } from '../../ui/menu-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { StatusBadge } from '../../ui/status-badge';
import { useStaffExcuses } from '../excuses/excuse-queries';
import { useLinkRequestCounts } from '../roster-links/link-queries';
import { SetupChecklist } from './setup-checklist';
import { TodaySummaryCard } from './today-summary-card';

const MENU_ICONS = {
  courses: BookOpen,
  excuses: FileText,
  links: UserRoundCheck,
  hours: Clock,
  terms: CalendarRange,
  areas: MapPin,
  roster: ClipboardList,
  users: UsersRound,
  prayer: MoonStar,
  usage: ChartColumn,
};

type MenuName = keyof typeof MENU_ICONS;
type BadgeLabels = Partial<Record<MenuName, string>>;

/** `count` covers the loaded pages, so a further page adds a plus sign. */
function formatPendingCount(count: number | undefined, hasNextPage: boolean): string | undefined {
  if (!count) return undefined;
  return hasNextPage ? `${count}+` : String(count);
}

function usePendingCountLabels(): BadgeLabels {
  const excuses = useStaffExcuses('pending');
  const classes = useLinkRequestCounts();
  const linkRequestCount = classes.data?.reduce((sum, { requestCount }) => sum + requestCount, 0);
  return {
    excuses: formatPendingCount(excuses.data?.length, excuses.hasNextPage),
    links: formatPendingCount(linkRequestCount, classes.hasNextPage),
  };
}

function Menu({ names, badgeLabels = {} }: { names: MenuName[]; badgeLabels?: BadgeLabels }): ReactNode {
  const { t } = useTranslation('admin');
  return (
    <ListGroup>
      {names.map((name) => (
        <LinkRow
          key={name}
          icon={MENU_ICONS[name]}
          title={t(`menu.${name}.title`)}
          subtitle={t(`menu.${name}.subtitle`)}
          href={`/admin/${name}`}
          trailing={
            badgeLabels[name] ? (
              <StatusBadge icon={Hourglass} tone="warning" label={badgeLabels[name]} />
            ) : null
          }
        />
      ))}
    </ListGroup>
  );
}

/** The staff menu. A lecturer sees it as "Teaching", without the administrators' sections. */
export function AdminScreen(): ReactNode {
  const { t } = useTranslation('admin');
  const { queryClient } = useUserScope();
  const isAdmin = useUser()?.isAdmin;
  const badgeLabels = usePendingCountLabels();
  return (
    <Screen
      title={t(isAdmin ? 'title' : 'lecturerTitle')}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <TodaySummaryCard />
      {isAdmin && <SetupChecklist />}
      <Menu names={['courses', 'excuses', 'links', 'hours']} badgeLabels={badgeLabels} />
      {isAdmin && (
        <>
          <Section title={t('setup')}>
            <Menu names={['terms', 'areas', 'roster']} />
          </Section>
          <Section title={t('college')}>
            <Menu names={['users', 'prayer', 'usage']} />
          </Section>
        </>
      )}
    </Screen>
  );
}
