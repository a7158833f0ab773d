import { formatRunTime } from '@campus/domain';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import type { PersonalBest } from './personal-bests';
import { useRunFormatters } from './use-run-formatters';

interface PersonalBestRowProps {
  personalBest: PersonalBest;
  comparedRunId: string;
}

export function PersonalBestRow({ personalBest, comparedRunId }: PersonalBestRowProps): ReactNode {
  const { t } = useTranslation('runs');
  const { formatKilometers } = useRunFormatters();
  const { metric, bestRunId, bestValue, comparedValue } = personalBest;
  const isDistance = metric === 'distanceM';
  const isBestRun = bestRunId === comparedRunId;

  function formatValue(value: number): string {
    return isDistance ? `${formatKilometers(value)} km` : formatRunTime(value);
  }

  function describeComparedRun(): string | undefined {
    if (isBestRun) return t('personalBests.setInThisRun');
    return comparedValue === null
      ? undefined
      : t('personalBests.thisRun', { value: formatValue(comparedValue) });
  }

  return (
    <ListRow
      leading={
        isBestRun ? (
          <IconTile icon={Trophy} tone="warning" />
        ) : (
          <IconTile icon={isDistance ? Route : Timer} tone="neutral" />
        )
      }
      title={t(`personalBests.${metric}`)}
      subtitle={describeComparedRun()}
      badge={<Text variant="bodyStrong">{formatValue(bestValue)}</Text>}
    />
  );
}
