import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CachedQuery } from '../api/use-cached-api-query';
import { useFormatters } from '../i18n/use-formatters';
import { useIsOnline } from '../runtime/runtime-context';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { GUTTER } from './tokens';

/** Says that a screen shows a stored response, and from when. Renders nothing while the response is current. */
export function OfflineBanner({ query }: { query: CachedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLocalDateTime } = useFormatters();
  const isOnline = useIsOnline();
  if (query.receivedAtMs === undefined || (isOnline && !query.hasRefreshFailed)) return null;
  return (
    <Row
      gap={8}
      style={{
        marginBottom: 8,
        paddingHorizontal: GUTTER,
        paddingVertical: 8,
        backgroundColor: colors.warningTint,
      }}
    >
      <CloudOff size={16} color={colors.warning} />
      <Text variant="captionStrong" color="warning">
        {t(isOnline ? 'staleBanner' : 'offlineBanner', { time: formatLocalDateTime(query.receivedAtMs) })}
      </Text>
    </Row>
  );
}
