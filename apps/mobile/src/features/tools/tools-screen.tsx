import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { DueServicesBadge } from '../motorcycle/service-status-badge';
import { CalculatorIllustration, MotorcycleIllustration, ResistorIllustration } from './tool-illustrations';

interface ToolCardProps extends PropsWithChildren {
  /** Both the route's segment and the translations' namespace. */
  tool: 'resistor' | 'calculator' | 'motorcycle';
  illustration: ReactNode;
}

function ToolCard({ tool, illustration, children }: ToolCardProps): ReactNode {
  const { t } = useTranslation(['tools', 'resistor', 'calculator', 'motorcycle']);
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={() => router.navigate(`/tools/${tool}`)}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <Column
        aria-hidden
        justify="center"
        style={{ width: '44%', maxWidth: 180, borderRadius: RADII.card, backgroundColor: colors.accentTint }}
      >
        {illustration}
      </Column>
      <Column flex={1} gap={4} align="flex-start" justify="center" style={styles.texts}>
        <Text variant="heading">{t(`${tool}:title`)}</Text>
        <Text variant="secondary">{t(`descriptions.${tool}`)}</Text>
        {children}
      </Column>
    </Touchable>
  );
}

export function ToolsScreen(): ReactNode {
  const { t } = useTranslation(['tools', 'common']);
  return (
    <Screen isTab title={t('common:tabs.tools')} subtitle={t('subtitle')}>
      <Column gap={12} style={{ flexGrow: 1 }}>
        <ToolCard tool="resistor" illustration={<ResistorIllustration />} />
        <ToolCard tool="calculator" illustration={<CalculatorIllustration />} />
        <ToolCard tool="motorcycle" illustration={<MotorcycleIllustration />}>
          <DueServicesBadge />
        </ToolCard>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', gap: 16, padding: 8, borderRadius: RADII.sheet },
  texts: { paddingVertical: 8, paddingRight: 4 },
});
