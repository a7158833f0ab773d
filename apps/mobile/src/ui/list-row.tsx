import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTheme, type ColorName } from './theme';
import { Touchable } from './touchable';

export interface ListRowProps extends PropsWithChildren, Pick<ViewProps, 'role' | 'aria-checked'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** A status or value beside the title. It moves below the title when the row is too narrow. */
  badge?: ReactNode;
  /** A control at the end of the row. A pressable row with neither this nor a badge shows a chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  badge,
  trailing,
  onPress,
  children,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      <Row flex={1} isWrapping style={styles.body}>
        <Column style={styles.texts}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          {children}
        </Column>
        {badge}
      </Row>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...accessibilityProps} onPress={() => onPress()} style={styles.row}>
      {content}
      {!badge && !trailing && <ChevronRight size={20} color={colors.controlBorder} />}
    </Touchable>
  );
}

/** A read-only label and its value. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible justify="space-between" isWrapping style={styles.detailRow}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  body: { columnGap: 8, rowGap: 4 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 128 },
  detailRow: { columnGap: 16, paddingHorizontal: 16, paddingVertical: 12 },
});
