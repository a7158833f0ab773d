import type { ServiceStatus, TopicId } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { useTheme, useToneColors } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { STATUS_APPEARANCES } from './service-status-badge';
import { TOPIC_ICONS } from './topic-icons';
import { openTopic } from './topic-navigation';

function StatusIndicator({ status }: { status: ServiceStatus }): ReactNode {
  const { icon: Icon, tone } = STATUS_APPEARANCES[status];
  const { color, tint } = useToneColors(tone);
  return (
    <View style={[styles.indicator, { backgroundColor: color }]}>
      <Icon size={12} strokeWidth={3} color={tint} />
    </View>
  );
}

interface TopicMarkerProps {
  topicId: TopicId;
  status: ServiceStatus | undefined;
  isLabelAbove: boolean;
}

export function TopicMarker({ topicId, status, isLabelAbove }: TopicMarkerProps): ReactNode {
  const { t } = useTranslation('motorcycle');
  const { colors } = useTheme();
  const Icon = TOPIC_ICONS[topicId];
  return (
    <Touchable
      onPress={() => openTopic(topicId)}
      style={[styles.marker, isLabelAbove && { flexDirection: 'column-reverse' }]}
    >
      <View style={[styles.disc, { backgroundColor: colors.surface }]}>
        <Icon size={20} color={colors.accent} />
        {status && <StatusIndicator status={status} />}
      </View>
      <Text variant="caption" color="text" align="center" maxFontSizeMultiplier={1.3}>
        {t(`topics.${topicId}.title`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', gap: 4, paddingHorizontal: 4 },
  disc: { padding: 10, borderRadius: RADII.full },
  indicator: { position: 'absolute', top: -2, right: -6, padding: 3, borderRadius: RADII.full },
});
