import { countImportChanges, type ImportResult } from '@campus/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Card, DeepCard } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Statistic } from '../../ui/statistic';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';

const CHANGES = ['added', 'updated', 'removed', 'unchanged'] as const;

export function ErrorSummary({
  errorCount,
  onRecheck,
}: {
  errorCount: number;
  onRecheck: () => void;
}): ReactNode {
  const { t } = useTranslation('imports');
  const title = t('errorSummary.title', { count: errorCount });
  useAnnouncement(title);
  return (
    <Notice
      icon={CircleAlert}
      tone="danger"
      title={title}
      message={t('errorSummary.message')}
      action={{ label: t('errorSummary.action'), onPress: onRecheck }}
    />
  );
}

export function ChangeSummary({
  result,
  isImported,
}: {
  result: ImportResult;
  isImported: boolean;
}): ReactNode {
  const { t } = useTranslation('imports');
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const counts = countImportChanges(result.rows);
  const previewStatus = counts.unchanged === result.rows.length ? 'upToDate' : 'ready';
  const status = isImported ? 'imported' : previewStatus;
  const title = t(`status.${status}`);
  const totals =
    'sessionCount' in result
      ? [t('courseCount', { count: result.courseCount }), t('sessionCount', { count: result.sessionCount })]
      : [t('studentCount', { count: result.rows.length })];
  useAnnouncement(title);

  const content = (
    <>
      <Row gap={12}>
        {status === 'ready' ? (
          <IconTile icon={Eye} />
        ) : (
          <CircleCheck size={40} strokeWidth={1.75} color={colors.success} />
        )}
        <Column flex={1}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="secondary">{totals.join(' · ')}</Text>
        </Column>
      </Row>
      <Row gap={8} isWrapping>
        {CHANGES.filter((change) => change !== 'removed' || counts.removed > 0).map((change) => (
          <Statistic key={change} label={t(`groups.${change}`)} value={formatNumber(counts[change])} />
        ))}
      </Row>
    </>
  );
  return status === 'ready' ? (
    <DeepCard hue="attendance">{content}</DeepCard>
  ) : (
    <Card color="successTint" gap={16}>
      {content}
    </Card>
  );
}
