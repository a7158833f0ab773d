import { computeTargetPercent, type Dhikr, type DhikrCounts } from '@campus/domain';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../ui/icon-tile';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { ProgressRing } from '../../ui/progress';
import { Section } from '../../ui/section';
import { useTheme } from '../../ui/theme';
import type { EditedTarget } from './target-sheet';

interface DhikrTargetRowProps {
  title: string;
  count: number;
  targetCount: number;
  onPress: () => void;
}

function DhikrTargetRow({ title, count, targetCount, onPress }: DhikrTargetRowProps): ReactNode {
  const { t } = useTranslation('targets');
  const { colors } = useTheme();
  const percent = computeTargetPercent(count, targetCount);
  return (
    <ListRow
      leading={
        <ProgressRing size={40} fraction={percent / 100} label={t('percentOfTarget', { percent })}>
          {percent === 100 && <Check size={18} strokeWidth={2.5} color={colors.accent} />}
        </ProgressRing>
      }
      title={title}
      subtitle={t('perDhikr.progress', { value: count, total: targetCount })}
      onPress={onPress}
    />
  );
}

interface DhikrTargetSectionProps {
  dhikrList: Dhikr[];
  counts: DhikrCounts;
  targetCounts: DhikrCounts;
  onEdit: (target: EditedTarget) => void;
}

export function DhikrTargetSection({
  dhikrList,
  counts,
  targetCounts,
  onEdit,
}: DhikrTargetSectionProps): ReactNode {
  const { t } = useTranslation(['targets', 'common']);
  const targets = dhikrList
    .map(({ id, title }) => ({ targetId: id, title, savedCount: targetCounts[id] ?? 0 }))
    .filter(({ savedCount }) => savedCount > 0);

  function addTarget(): void {
    onEdit({ title: t('perDhikr.new'), dhikrChoices: dhikrList.filter(({ id }) => !targetCounts[id]) });
  }

  return (
    <Section title={t('perDhikr.title')} action={{ label: t('common:add'), icon: Plus, onPress: addTarget }}>
      <ListGroup>
        {targets.map((target) => (
          <DhikrTargetRow
            key={target.targetId}
            title={target.title}
            count={counts[target.targetId] ?? 0}
            targetCount={target.savedCount}
            onPress={() => onEdit(target)}
          />
        ))}
        {targets.length === 0 && (
          <ListRow
            leading={<IconTile icon={Target} />}
            title={t('perDhikr.empty.title')}
            subtitle={t('perDhikr.empty.message')}
            onPress={addTarget}
          />
        )}
      </ListGroup>
    </Section>
  );
}
