import type { TopicId } from '@campus/domain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { QueryList } from '../../ui/grouped-list';
import { Column, Row } from '../../ui/layout';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { NoteTimelineItem } from './note-timeline-item';
import { ScheduleCard } from './schedule-card';
import { useServiceLog } from './service-log-queries';
import { TopicGuide } from './topic-guide';
import { openNewNote, useRouteTopicId } from './topic-navigation';

function TopicDetail({ topicId }: { topicId: TopicId }): ReactNode {
  const { t } = useTranslation('motorcycle');
  const [section, setSection] = useState<'guide' | 'notes'>('guide');
  const logQuery = useServiceLog();
  const notes = logQuery.data?.notes.filter((note) => note.topicId === topicId);

  function startNote(isCompletedService: boolean): void {
    setSection('notes');
    openNewNote(topicId, isCompletedService);
  }

  const header = (
    <Column gap={16}>
      <ScheduleCard topicId={topicId} schedule={logQuery.data?.getSchedule(topicId) ?? null} />
      <SegmentedControl<typeof section>
        label={t('sections.label')}
        options={[
          { value: 'guide', label: t('sections.guide') },
          { value: 'notes', label: t('sections.notes', { noteCount: notes?.length ?? 0 }) },
        ]}
        value={section}
        onChange={setSection}
      />
    </Column>
  );

  return (
    <Screen
      title={t(`topics.${topicId}.title`)}
      isScrollable={section === 'guide'}
      footer={
        <Row gap={8} isWrapping>
          <Button
            label={t('notes.add')}
            variant="secondary"
            onPress={() => startNote(false)}
            style={{ flexGrow: 1 }}
          />
          <Button label={t('notes.recordService')} onPress={() => startNote(true)} style={{ flexGrow: 1 }} />
        </Row>
      }
    >
      {section === 'guide' ? (
        <>
          {header}
          <TopicGuide topicId={topicId} />
        </>
      ) : (
        <QueryList
          query={{ ...logQuery, data: notes }}
          header={header}
          getKey={(note) => note.id}
          renderItem={(note) => <NoteTimelineItem note={note} isLast={note === notes?.at(-1)} />}
          emptyState={
            <StateMessage
              graphic={<IconEmblem icon={NotebookPen} />}
              title={t('notes.empty.title')}
              message={t('notes.empty.message')}
            />
          }
        />
      )}
    </Screen>
  );
}

export function TopicScreen(): ReactNode {
  const topicId = useRouteTopicId();
  return topicId ? <TopicDetail topicId={topicId} /> : <NotFoundScreen />;
}
