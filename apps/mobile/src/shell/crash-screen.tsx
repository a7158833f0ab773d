import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../ui/layout';
import { IconEmblem, StateMessage } from '../ui/state-message';
import { useTheme } from '../ui/theme';
import { GUTTER } from '../ui/tokens';

export function CrashScreen({ retry }: { retry: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column flex={1} style={{ padding: GUTTER, backgroundColor: colors.background }}>
      <StateMessage
        graphic={<IconEmblem icon={TriangleAlert} tone="warning" />}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), variant: 'primary', onPress: () => void retry() }}
      />
    </Column>
  );
}
