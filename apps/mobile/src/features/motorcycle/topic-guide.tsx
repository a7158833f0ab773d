import type { TopicId } from '@campus/domain';
import Eye from 'lucide-react-native/icons/eye';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADII } from '../../ui/tokens';

function MarkedList({
  items,
  renderMarker,
}: {
  items: string[];
  renderMarker: (index: number) => ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Card>
      {items.map((item, index) => (
        <Row key={item} accessible gap={12} align="flex-start">
          <View style={[styles.marker, { backgroundColor: colors.accentTint }]}>{renderMarker(index)}</View>
          <Text style={styles.itemText}>{item}</Text>
        </Row>
      ))}
    </Card>
  );
}

export function TopicGuide({ topicId }: { topicId: TopicId }): ReactNode {
  const { t } = useTranslation('motorcycle');
  const { colors } = useTheme();
  const topic = t(`topics.${topicId}`, { returnObjects: true });
  return (
    <Column gap={20}>
      <Column gap={8}>
        <Text>{topic.summary}</Text>
        <Text variant="secondary">{t('manualPrecedence')}</Text>
      </Column>
      <Section title={t('guide.warningSigns')}>
        <MarkedList items={topic.warningSigns} renderMarker={() => <Eye size={16} color={colors.accent} />} />
      </Section>
      <Section title={t('guide.tools')}>
        <Row gap={8} isWrapping>
          {topic.tools.map((tool) => (
            <View key={tool} style={[styles.chip, { backgroundColor: colors.surface }]}>
              <Text variant="secondary" color="text">
                {tool}
              </Text>
            </View>
          ))}
        </Row>
      </Section>
      <Section title={t('guide.steps')}>
        <Notice icon={ShieldAlert} tone="warning" title={t('guide.safety')} message={topic.safety} />
        <MarkedList
          items={topic.steps}
          renderMarker={(index) => (
            <Text variant="secondaryStrong" color="accent">
              {index + 1}
            </Text>
          )}
        />
        <Notice icon={Store} tone="accent" title={t('guide.workshop')} message={topic.workshop} />
      </Section>
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  itemText: { flex: 1, paddingTop: 2 },
  chip: { maxWidth: '100%', paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADII.input },
});
