import type { Excuse } from '@campus/domain';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { PrivatePhoto } from '../../ui/private-photo';
import { Sheet } from '../../ui/sheet';
import { StatusBadge, type StatusAppearance } from '../../ui/status-badge';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/tokens';
import { DecisionLog } from '../reviews/decision-log';

const STATUS_APPEARANCES: Record<Excuse['status'], StatusAppearance> = {
  pending: { icon: Hourglass, tone: 'warning' },
  approved: { icon: Check, tone: 'success' },
  declined: { icon: X, tone: 'danger' },
};

export function ExcuseStatusBadge({ status }: Pick<Excuse, 'status'>): ReactNode {
  const { t } = useTranslation('excuses');
  return <StatusBadge {...STATUS_APPEARANCES[status]} label={t(`status.${status}`)} />;
}

/** Returns a function that gives text such as "Sick · 11 Jan – 13 Jan". */
export function useExcuseDescription(): (excuse: Excuse) => string {
  const { t } = useTranslation('excuses');
  const { formatDate } = useFormatters();
  return ({ kind, startDate, endDate }) => {
    const dates =
      startDate === endDate
        ? formatDate(startDate, 'weekday')
        : `${formatDate(startDate, 'short')} – ${formatDate(endDate, 'short')}`;
    return `${t(`kind.${kind}`)} · ${dates}`;
  };
}

interface ExcuseSheetProps {
  excuse: Excuse;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  onClose: () => void;
}

export function ExcuseSheet({ excuse, ...sheetProps }: ExcuseSheetProps): ReactNode {
  const { t } = useTranslation('excuses');
  const describeExcuse = useExcuseDescription();
  return (
    <Sheet {...sheetProps}>
      <Card gap={8}>
        <Row gap={8} justify="space-between" isWrapping>
          <Text variant="bodyStrong">{describeExcuse(excuse)}</Text>
          <ExcuseStatusBadge status={excuse.status} />
        </Row>
        {excuse.note !== '' && <Text color="textSecondary">{excuse.note}</Text>}
      </Card>
      <DecisionLog decisions={excuse.decisions} />
      {excuse.hasImage && (
        <PrivatePhoto
          path={`/excuses/${excuse.id}/image`}
          label={t('image')}
          fit="contain"
          style={{ aspectRatio: 3 / 4, borderRadius: RADII.card }}
        />
      )}
    </Sheet>
  );
}
