import type { User } from '@campus/domain';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const SHORTCUTS = [
  { name: 'timetable', icon: CalendarDays },
  { name: 'courses', icon: BookOpen },
  { name: 'excuses', icon: FileText },
] as const;

export function TermShortcuts({ user }: { user: User }): ReactNode {
  const { t } = useTranslation('attendance');
  const { colors } = useTheme();
  if (user.rosterLink === 'none') return null;
  if (user.rosterLink === 'pending') {
    return (
      <Notice
        icon={Hourglass}
        tone="warning"
        title={t('pendingLink.title')}
        message={t('pendingLink.message', { studentNumber: user.studentNumber })}
      />
    );
  }
  return (
    <Row gap={8} align="stretch" isWrapping>
      {SHORTCUTS.map(({ name, icon: Icon }) => (
        <Touchable
          key={name}
          onPress={() => router.navigate(`/${name}`)}
          style={{ flexGrow: 1, minWidth: '30%' }}
        >
          <Card gap={4} align="center" style={{ paddingVertical: 12, paddingHorizontal: 8 }}>
            <Icon size={22} color={colors.accent} />
            <Text variant="secondaryStrong">{t(`shortcuts.${name}`)}</Text>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}
