import { formatPace, formatRunTime, type RunTotals } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Statistic } from '../../ui/statistic';
import { useRunFormatters } from './use-run-formatters';

interface RunStatisticsProps {
  totals: RunTotals;
  distanceVariant: 'numberLarge' | 'numberHero';
  /** Shown opposite the distance's label. */
  badge?: ReactNode;
}

export function RunStatistics({ totals, distanceVariant, badge }: RunStatisticsProps): ReactNode {
  const { t } = useTranslation('runs');
  const { formatKilometers } = useRunFormatters();
  return (
    <Column gap={8}>
      <Column style={styles.badge}>{badge}</Column>
      <Statistic
        label={t('distance')}
        value={formatKilometers(totals.distanceM)}
        unit="km"
        variant={distanceVariant}
      />
      <Row gap={12} align="flex-end">
        <Column flex={1}>
          <Statistic label={t('movingTime')} value={formatRunTime(totals.movingSeconds)} />
        </Column>
        <Column flex={1}>
          <Statistic label={t('averagePace')} value={formatPace(totals)} unit="/km" />
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -2, right: 0, maxWidth: '60%' },
});
