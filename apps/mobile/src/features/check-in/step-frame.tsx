import type { AttendanceSession } from '@campus/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import { getSessionSubtitle, getSessionTitle } from '../attendance/session-labels';
import { openExcuseRequest } from '../excuses/excuse-navigation';

const STAGES = ['location', 'photo', 'upload'] as const;
type Stage = (typeof STAGES)[number];

function StageIndicator({ stage }: { stage: Stage }): ReactNode {
  const { t } = useTranslation('checkIn');
  const { colors } = useTheme();
  const currentIndex = STAGES.indexOf(stage);
  return (
    <Row accessible aria-label={t('stepProgress', { step: currentIndex + 1 })} gap={8} align="flex-start">
      {STAGES.map((name, index) => (
        <Column key={name} flex={1} gap={8}>
          <View
            style={{
              height: 4,
              borderRadius: RADII.full,
              backgroundColor: index <= currentIndex ? colors.accent : colors.divider,
            }}
          />
          <Text variant="captionStrong" color={index === currentIndex ? 'accent' : 'textSecondary'}>
            {t(`steps.${name}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

interface StepFrameProps extends PropsWithChildren {
  session: AttendanceSession;
  stage?: Stage;
  /** Offers an excuse, if the session belongs to a course. */
  hasFailed?: boolean;
  footer?: ReactNode;
}

export function StepFrame({ session, stage, hasFailed, footer, children }: StepFrameProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const { id: sessionId, date, courseName } = session;
  return (
    <Screen title={getSessionTitle(session)} subtitle={getSessionSubtitle(session)} footer={footer}>
      {stage && <StageIndicator stage={stage} />}
      {children}
      {hasFailed && courseName !== null && (
        <Button
          label={t('requestExcuse')}
          variant="plain"
          onPress={() => openExcuseRequest({ sessionId, date, subject: courseName, kind: 'technical' })}
        />
      )}
    </Screen>
  );
}
