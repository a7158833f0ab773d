import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorMessage } from '../../i18n/use-error-message';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useTheme } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { PersonalBestRow } from './personal-best-row';
import { RouteMap } from './route-map';
import { RunActions } from './run-actions';
import type { RunDetail } from './run-detail';
import { RunDetailLoader } from './run-detail-loader';
import { RunStatistics } from './run-statistics';
import { SplitTable } from './split-table';
import { useRunFormatters } from './use-run-formatters';

function MapPreview({ id, drawnSegments }: Pick<RunDetail, 'id' | 'drawnSegments'>): ReactNode {
  const { t } = useTranslation('runs');
  const { colors } = useTheme();
  if (drawnSegments.length === 0)
    return <Notice icon={MapPinOff} tone="neutral" message={t('map.noRoute')} />;
  return (
    <Touchable aria-label={t('map.open')} onPress={() => router.navigate(`/run/${id}/map`)}>
      <Column style={styles.map}>
        <RouteMap segments={drawnSegments} isInteractive={false} />
        <Column style={[styles.expandIcon, { backgroundColor: colors.surface }]}>
          <Maximize2 size={16} color={colors.text} />
        </Column>
      </Column>
    </Touchable>
  );
}

function RunDetailContent({
  id,
  run,
  drawnSegments,
  splits,
  personalBests,
  uploadErrorCode,
}: RunDetail): ReactNode {
  const { t } = useTranslation('runs');
  const { formatRunName, formatStartTime } = useRunFormatters();
  const getErrorMessage = useErrorMessage();
  const startedAtMs = Date.parse(run.startedAt);
  return (
    <Screen title={formatRunName(startedAtMs)} subtitle={formatStartTime(startedAtMs)}>
      {uploadErrorCode !== null && (
        <Notice
          icon={CloudOff}
          tone="danger"
          title={t('upload.refused')}
          message={getErrorMessage(uploadErrorCode)}
        />
      )}
      <MapPreview id={id} drawnSegments={drawnSegments} />
      <Card>
        <RunStatistics totals={run} distanceVariant="numberLarge" />
      </Card>
      {splits.length > 0 && (
        <Section title={t('splits.title')}>
          <SplitTable splits={splits} />
        </Section>
      )}
      {personalBests.length > 0 && (
        <Section title={t('personalBests.title')}>
          <ListGroup>
            {personalBests.map((personalBest) => (
              <PersonalBestRow key={personalBest.metric} personalBest={personalBest} comparedRunId={id} />
            ))}
          </ListGroup>
        </Section>
      )}
      <RunActions id={id} run={run} />
    </Screen>
  );
}

export function RunDetailScreen(): ReactNode {
  return <RunDetailLoader>{(detail) => <RunDetailContent {...detail} />}</RunDetailLoader>;
}

const styles = StyleSheet.create({
  map: { height: 260, borderRadius: RADII.card, overflow: 'hidden', pointerEvents: 'none' },
  expandIcon: { position: 'absolute', top: 12, right: 12, padding: 8, borderRadius: RADII.full },
});
