import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { navigateBack } from './navigate-back';
import { Text } from './text';
import { GUTTER, HEADER_MAX_FONT_SCALE } from './tokens';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactNode {
  return (
    <Row gap={8} style={styles.tabHeader}>
      <Column flex={1}>
        {subtitle ? (
          <Text variant="secondary" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
        <Text variant="title" role="heading">
          {title}
        </Text>
      </Column>
      {actions}
    </Row>
  );
}

export function StackHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={4} style={styles.stackHeader}>
      <IconButton icon={ArrowLeft} label={t('back')} onPress={navigateBack} />
      <Column flex={1}>
        <Text
          variant="heading"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={2} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: 82, paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 12 },
  stackHeader: { padding: 8 },
});
