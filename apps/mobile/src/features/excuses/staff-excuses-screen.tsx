import type { Excuse, ExcuseFilter } from '@campus/domain';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { GroupedList } from '../../ui/grouped-list';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ErrorNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useDecideExcuse, useStaffExcuses } from './excuse-queries';
import { ExcuseSheet, ExcuseStatusBadge, useExcuseDescription } from './excuse-sheet';

const DECISIONS = [
  { status: 'declined', labelKey: 'decline', variant: 'destructive' },
  { status: 'approved', labelKey: 'approve', variant: 'primary' },
] as const;

function DecisionButtons({ excuse, onDecided }: { excuse: Excuse; onDecided: () => void }): ReactNode {
  const { t } = useTranslation('excuses');
  const { mutate, isPending, variables, error } = useDecideExcuse(excuse.id);

  function decideExcuse(status: 'approved' | 'declined'): void {
    if (isPending) return;
    mutate(
      { status },
      {
        onSuccess() {
          showToast('success', t(`done.${status}`));
          onDecided();
        },
      },
    );
  }

  return (
    <>
      <ErrorNotice error={error} />
      <Row gap={8}>
        {DECISIONS.filter(({ status }) => status !== excuse.status).map(({ status, labelKey, variant }) => (
          <Button
            key={status}
            label={t(labelKey)}
            variant={variant}
            isBusy={isPending && variables.status === status}
            onPress={() => decideExcuse(status)}
            style={{ flex: 1 }}
          />
        ))}
      </Row>
    </>
  );
}

export function StaffExcusesScreen(): ReactNode {
  const { t } = useTranslation('excuses');
  const describeExcuse = useExcuseDescription();
  const [state, setState] = useState<ExcuseFilter['state']>('pending');
  const [selectedExcuse, setSelectedExcuse] = useState<Excuse | null>(null);
  const closeSheet = (): void => setSelectedExcuse(null);
  return (
    <Screen title={t('title')} isScrollable={false}>
      <GroupedList
        query={useStaffExcuses(state)}
        header={
          <SegmentedControl<ExcuseFilter['state']>
            label={t('title')}
            value={state}
            onChange={setState}
            options={[
              { value: 'pending', label: t('status.pending') },
              { value: 'decided', label: t('decided') },
            ]}
          />
        }
        getKey={(excuse) => excuse.id}
        renderItem={(excuse) => (
          <ListRow
            title={excuse.fullName}
            subtitle={excuse.courseName}
            badge={state === 'decided' && <ExcuseStatusBadge status={excuse.status} />}
            onPress={() => setSelectedExcuse(excuse)}
          >
            <Text variant="secondary">{describeExcuse(excuse)}</Text>
          </ListRow>
        )}
        emptyState={
          <StateMessage
            graphic={<IconEmblem icon={FileCheck} />}
            title={t(`empty.${state}.title`)}
            message={t(`empty.${state}.message`)}
          />
        }
      />
      {selectedExcuse && (
        <ExcuseSheet
          excuse={selectedExcuse}
          title={selectedExcuse.fullName}
          subtitle={`${selectedExcuse.studentNumber} · ${selectedExcuse.courseName}`}
          footer={<DecisionButtons excuse={selectedExcuse} onDecided={closeSheet} />}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
