import { COLLECTION_IDS } from '@campus/domain';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../ui/icon-tile';
import { Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { Section } from '../../ui/section';
import { Touchable } from '../../ui/touchable';
import { TodayCard } from '../targets/today-card';
import { SaveFailureNotice } from '../tasbih/save-failure-notice';
import { useTasbihData, useTasbihState, type TasbihData } from '../tasbih/tasbih-queries';
import { CollectionTile } from './collection-tile';
import { QuickTasbih } from './quick-tasbih';

function openTargetScreen(): void {
  router.navigate('/worship/target');
}

function OverviewSections({ store, targets }: TasbihData): ReactNode {
  const { t } = useTranslation(['dhikr', 'targets']);
  const today = useTasbihState(store);
  return (
    <>
      <Section
        title={t('overview.tasbih')}
        action={{ label: t('targets:title'), icon: ChartColumn, onPress: openTargetScreen }}
      >
        <SaveFailureNotice store={store} />
        <Touchable onPress={openTargetScreen}>
          <TodayCard today={today} dailyTarget={targets.dailyTotal} />
        </Touchable>
        <QuickTasbih counts={today.counts} />
      </Section>
      <Section title={t('overview.collections')}>
        <ListGroup>
          <ListRow
            leading={<IconTile icon={Search} />}
            title={t('list.title')}
            subtitle={t('overview.listHint')}
            onPress={() => router.navigate('/worship/dhikr')}
          />
        </ListGroup>
        <Row gap={12} align="stretch" isWrapping>
          {COLLECTION_IDS.map((collectionId) => (
            <CollectionTile key={collectionId} collectionId={collectionId} counters={today.counters} />
          ))}
        </Row>
      </Section>
    </>
  );
}

/** The dhikr sections of the Worship tab. */
export function DhikrOverview(): ReactNode {
  return <QueryContent query={useTasbihData()}>{(data) => <OverviewSections {...data} />}</QueryContent>;
}
