import type { Dhikr } from '@campus/domain';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { StatusBadge } from '../../ui/status-badge';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { DhikrText } from './dhikr-text';

interface CountBadgeProps {
  requiredCount: number;
  currentCount?: number;
}

function CountBadge({ requiredCount, currentCount = 0 }: CountBadgeProps): ReactNode {
  const { t } = useTranslation(['dhikr', 'common']);
  if (currentCount >= requiredCount)
    return <StatusBadge icon={Check} tone="success" label={t('common:done')} />;
  const label =
    currentCount > 0
      ? t('fraction', { value: currentCount, total: requiredCount })
      : t('times', { value: requiredCount });
  return <StatusBadge icon={Repeat} tone="accent" label={label} />;
}

interface DhikrCardProps extends CountBadgeProps {
  dhikr: Dhikr;
  /** A small label above the title. */
  caption?: string;
  /** A control below the pressable part. */
  footer?: ReactNode;
  onPress: () => void;
}

export function DhikrCard({ dhikr, caption, footer, onPress, ...counts }: DhikrCardProps): ReactNode {
  const { t } = useTranslation('dhikr');
  return (
    <View style={styles.listItem}>
      <ListGroup>
        <Touchable accessibilityHint={t('opensTasbih')} onPress={onPress} style={styles.content}>
          <Row gap={12}>
            <Column flex={1}>
              {caption ? <Text variant="caption">{caption}</Text> : null}
              <Text variant="bodyStrong">{dhikr.title}</Text>
            </Column>
            <CountBadge {...counts} />
          </Row>
          <DhikrText dhikr={dhikr} />
        </Touchable>
        {footer}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  listItem: { paddingBottom: 12 },
  content: { gap: 8, padding: 16 },
});
