import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { useTheme } from '../theme';
import { RADII } from '../tokens';
import { useAnnouncement } from '../use-announcement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap={8}>
      <Text variant="secondaryStrong">{label}</Text>
      {children}
      {error ? (
        <Row gap={4}>
          <CircleAlert size={16} color={colors.danger} />
          <Text variant="secondary" color="danger" style={{ flex: 1 }}>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </Column>
  );
}

export function useFieldBoxStyle(error: string | undefined, isFocused: boolean): ViewStyle {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.accent : colors.controlBorder;
  const borderColor = error ? colors.danger : validColor;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor,
    backgroundColor: colors.surface,
    boxShadow: isFocused ? `0 0 0 1px ${borderColor}` : undefined,
  };
}
