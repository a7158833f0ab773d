import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RouteMapProps } from '../../device/run-services';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { useTheme } from '../../ui/theme';
import { GUTTER, RADII, TOUCH_TARGET } from '../../ui/tokens';
import { RouteMap } from '../runs/route-map';

const HEADER_MARGIN = 12;
const MIN_MAP_HEIGHT = 140;

interface RecordingFrameProps extends PropsWithChildren, Pick<RouteMapProps, 'segments' | 'position'> {
  /** Shown over the map, opposite the back button. */
  badge: ReactNode;
  footer: ReactNode;
}

/** A map that extends behind the status bar, above a panel with the figures and controls. */
export function RecordingFrame({ badge, footer, children, ...mapProps }: RecordingFrameProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const headerTop = insets.top + HEADER_MARGIN;
  const surfaceStyle = { backgroundColor: colors.surface };

  return (
    <Column flex={1}>
      <Row justify="space-between" gap={12} style={[styles.header, { top: headerTop }]}>
        <Column style={[styles.backButton, surfaceStyle]}>
          <IconButton icon={ArrowLeft} label={t('back')} onPress={navigateBack} />
        </Column>
        <Column style={[styles.badge, surfaceStyle]}>{badge}</Column>
      </Row>
      <Column flex={1} style={{ minHeight: insets.top + MIN_MAP_HEIGHT }}>
        <RouteMap
          {...mapProps}
          isInteractive
          insets={{ top: headerTop + TOUCH_TARGET / 2, bottom: RADII.sheet }}
        />
      </Column>
      <Column style={[styles.panel, surfaceStyle, { paddingBottom: insets.bottom }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <Column gap={8} style={styles.footer}>
          {footer}
        </Column>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: HEADER_MARGIN,
    right: HEADER_MARGIN,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  backButton: { borderRadius: RADII.full },
  badge: { flexShrink: 1, padding: 4, borderRadius: RADII.card },
  panel: {
    flexShrink: 1,
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  content: { gap: 12, paddingHorizontal: GUTTER, paddingTop: GUTTER },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 16 },
});
