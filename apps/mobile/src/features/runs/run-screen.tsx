import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { GroupedList } from '../../ui/grouped-list';
import { Screen } from '../../ui/screen';
import { StateMessage } from '../../ui/state-message';
import { useHasActiveRun } from '../run-recording/active-run-queries';
import { RecordingBanner } from '../run-recording/recording-banner';
import { RouteIllustration } from './route-illustration';
import { useRunHistory } from './run-queries';
import { RunRow } from './run-row';
import { useRunFormatters } from './use-run-formatters';
import { WeekCard } from './week-card';

export function RunScreen(): ReactNode {
  const { t } = useTranslation('runs');
  const { formatStartMonth } = useRunFormatters();
  const history = useRunHistory();
  const hasActiveRun = useHasActiveRun();
  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('title')}
      footer={
        !hasActiveRun && (
          <Button label={t('startRun')} icon={Play} onPress={() => router.navigate('/run/record')} />
        )
      }
    >
      <GroupedList
        query={history}
        header={<WeekCard />}
        getKey={(run) => run.id}
        getGroupTitle={(run) => formatStartMonth(run.startedAtMs)}
        renderItem={(run) => <RunRow run={run} />}
        emptyState={
          <StateMessage
            graphic={<RouteIllustration />}
            title={t('noRuns.title')}
            message={t('noRuns.message')}
          />
        }
      />
      <RecordingBanner />
    </Screen>
  );
}
