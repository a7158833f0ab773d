import { ATTENDANCE_OUTCOMES, type Meeting } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { StatusBadge } from '../../ui/status-badge';
import { Text } from '../../ui/text';
import { useToneColors } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { getMeetingState, MEETING_APPEARANCES } from './outcome-appearance';

interface MeetingCellProps {
  meeting: Meeting;
  number: number;
  onExcuse: (meeting: Meeting) => void;
}

function MeetingCell({ meeting, number, onExcuse }: MeetingCellProps): ReactNode {
  const { t } = useTranslation('outcomes');
  const date = useFormatters().formatDate(meeting.date, 'short');
  const state = getMeetingState(meeting);
  const { icon: Icon, tone } = MEETING_APPEARANCES[state];
  const { color, tint } = useToneColors(tone);
  const cellProps = {
    'aria-label': t('meetingLabel', { number, date, outcome: t(`outcome.${state}`) }),
    style: [styles.cell, { backgroundColor: tint }],
    children: (
      <>
        <Row gap={4}>
          <Icon size={16} strokeWidth={2.5} color={color} />
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.4} style={{ color }}>
            {number}
          </Text>
        </Row>
        <Text variant="caption" align="center" maxFontSizeMultiplier={1.4} style={{ color }}>
          {date}
        </Text>
      </>
    ),
  };
  const isExcusable = state === 'absent' || state === 'planned';
  return (
    <View style={styles.slot}>
      {isExcusable ? (
        <Touchable {...cellProps} onPress={() => onExcuse(meeting)} />
      ) : (
        <View accessible {...cellProps} />
      )}
    </View>
  );
}

/** One cell for each meeting, with the totals as its legend. */
export function MeetingGrid({
  meetings,
  onExcuse,
}: { meetings: Meeting[] } & Pick<MeetingCellProps, 'onExcuse'>): ReactNode {
  const { t } = useTranslation('outcomes');
  if (meetings.length === 0) return <Text color="textSecondary">{t('noMeetings')}</Text>;
  return (
    <Card style={{ padding: 12 }}>
      <Row isWrapping style={styles.grid}>
        {meetings.map((meeting, index) => (
          <MeetingCell key={meeting.sessionId} meeting={meeting} number={index + 1} onExcuse={onExcuse} />
        ))}
      </Row>
      <Row gap={4} justify="center" isWrapping>
        {ATTENDANCE_OUTCOMES.map((outcome) => {
          const count = meetings.filter((meeting) => getMeetingState(meeting) === outcome).length;
          return (
            count > 0 && (
              <StatusBadge
                key={outcome}
                {...MEETING_APPEARANCES[outcome]}
                label={`${t(`outcome.${outcome}`)} ${count}`}
              />
            )
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -4 },
  slot: { width: '25%', padding: 4 },
  cell: { alignItems: 'center', paddingVertical: 8, borderRadius: RADII.input },
});
