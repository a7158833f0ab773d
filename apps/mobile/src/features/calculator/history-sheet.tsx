import { formatExpression, type Calculation } from '@campus/domain';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-group';
import { Sheet } from '../../ui/sheet';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useConfirmation } from '../../ui/use-confirmation';
import { localizeExpression } from './localize-expression';

interface HistorySheetProps {
  history: Calculation[];
  onSelect: (calculation: Calculation) => void;
  onClear: () => void;
  onClose: () => void;
}

export function HistorySheet({ history, onSelect, onClear, onClose }: HistorySheetProps): ReactNode {
  const { t } = useTranslation('calculator');
  const language = useLanguage();
  const requestConfirmation = useConfirmation();

  function confirmClearing(): void {
    const confirmation = t('history.confirmation', { returnObjects: true });
    requestConfirmation({ ...confirmation, confirmLabel: t('history.clear') }, onClear);
  }

  if (history.length === 0) {
    return (
      <Sheet title={t('history.title')} onClose={onClose}>
        <StateMessage
          graphic={<IconEmblem icon={RotateCcwClock} />}
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('history.title')}
      subtitle={t('history.hint')}
      onClose={onClose}
      footer={<Button label={t('history.clear')} variant="destructive" onPress={confirmClearing} />}
    >
      <ListGroup>
        {history.map((calculation, index) => (
          <Touchable
            key={index}
            onPress={() => onSelect(calculation)}
            style={{ paddingHorizontal: 16, paddingVertical: 12 }}
          >
            <Text variant="secondary" align="right" numberOfLines={2}>
              {localizeExpression(formatExpression(calculation.expression), language)}
            </Text>
            <Text variant="heading" color="accent" align="right">
              = {localizeExpression(formatExpression([calculation.result]), language)}
            </Text>
          </Touchable>
        ))}
      </ListGroup>
    </Sheet>
  );
}
