import type { Decision } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';

export function DecisionLog({ decisions }: { decisions: Decision[] }): ReactNode {
  const { t } = useTranslation('reviews');
  const { formatDateTime } = useFormatters();
  if (decisions.length === 0) return null;
  return (
    <ListGroup>
      {decisions.map(({ action, deciderName, decidedAt }, index) => (
        <ListRow
          key={index}
          title={t(`decision.${action}`, { name: deciderName ?? t('decision.deletedAccount') })}
          subtitle={formatDateTime(decidedAt)}
        />
      ))}
    </ListGroup>
  );
}
