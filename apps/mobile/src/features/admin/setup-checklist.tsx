import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../ui/list-group';
import { LinkRow } from '../../ui/menu-row';
import { Section } from '../../ui/section';
import { StatusBadge } from '../../ui/status-badge';
import { useAreas } from '../areas/area-queries';
import { useCourses } from '../courses/course-queries';
import { useAdminPrayerSettings } from '../prayer/prayer-queries';
import { useRoster } from '../roster/roster-queries';
import { useTerms } from '../terms/term-queries';

function SetupSteps(): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const hasArea = Boolean(useAreas().data?.length);
  const hasPrayerLocation = Boolean(useAdminPrayerSettings().data?.location);
  const hasTerm = Boolean(useTerms().data?.length);
  const hasRoster = Boolean(useRoster('').data?.length);
  const steps = [
    { name: 'area', icon: MapPin, href: '/admin/areas/new', isDone: hasArea },
    { name: 'prayer', icon: MoonStar, href: '/admin/prayer/location', isDone: hasPrayerLocation },
    { name: 'term', icon: CalendarRange, href: '/admin/terms/new', isDone: hasTerm },
    { name: 'roster', icon: ClipboardList, href: '/admin/imports/roster', isDone: hasRoster },
    { name: 'timetable', icon: CalendarClock, href: '/admin/imports/timetable', isDone: false },
  ] as const;
  return (
    <Section title={t('checklist.title')}>
      <ListGroup>
        {steps.map(({ name, icon, href, isDone }) => (
          <LinkRow
            key={name}
            icon={icon}
            title={t(`checklist.${name}`)}
            href={href}
            trailing={isDone && <StatusBadge icon={Check} tone="success" label={t('common:done')} />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** A new college's first steps, shown until the first course exists. */
export function SetupChecklist(): ReactNode {
  const { data: courses } = useCourses('');
  return courses?.length === 0 && <SetupSteps />;
}
