import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Column } from './layout';
import { useTheme } from './theme';

export interface PhotoProps extends Pick<ViewProps, 'style'> {
  /** Undefined while the photo loads, and null when there is none. */
  uri: string | null | undefined;
  label: string;
  fit?: 'cover' | 'contain';
}

export function Photo({ uri, label, fit = 'cover', style }: PhotoProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={[{ overflow: 'hidden', backgroundColor: colors.surfaceMuted }, style]}
    >
      {uri === null && <ImageOff size={20} color={colors.textSecondary} />}
      {/* expo-image's disk cache would keep a copy after sign-out. */}
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit={fit}
          accessible
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Column>
  );
}
