import { formatPace, formatRunTime } from '@campus/domain';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path, Rect } from 'react-native-svg';
import { useUser } from '../../runtime/runtime-context';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { StatusBadge } from '../../ui/status-badge';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import type { RunListItem } from './run-repository';
import { THUMBNAIL_VIEW_BOX } from './run-summary';
import { useRunFormatters } from './use-run-formatters';

function RouteThumbnail({ path }: { path: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={64} height={64} viewBox={THUMBNAIL_VIEW_BOX}>
      <Rect width="100%" height="100%" rx={RADII.thumbnail} fill={colors.accentTint} />
      <Path
        d={path}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

function UploadBadge({ isRefused }: { isRefused: boolean }): ReactNode {
  const { t } = useTranslation('runs');
  return (
    <Row style={{ paddingTop: 4 }}>
      {isRefused ? (
        <StatusBadge icon={CloudOff} tone="danger" label={t('upload.refused')} />
      ) : (
        <StatusBadge icon={CloudUpload} tone="warning" label={t('upload.waiting')} />
      )}
    </Row>
  );
}

export function RunRow({ run }: { run: RunListItem }): ReactNode {
  const { formatKilometers, formatStartTime } = useRunFormatters();
  const isGuest = useUser() === null;
  return (
    <ListRow
      leading={<RouteThumbnail path={run.thumbnailPath} />}
      title={`${formatKilometers(run.distanceM)} km`}
      onPress={() => router.navigate(`/run/${run.id}`)}
    >
      <Text
        variant="secondary"
        color="text"
      >{`${formatRunTime(run.movingSeconds)} · ${formatPace(run)} /km`}</Text>
      <Text variant="secondary">{formatStartTime(run.startedAtMs)}</Text>
      {run.outboxEntryId !== null && !isGuest && <UploadBadge isRefused={run.errorCode !== null} />}
    </ListRow>
  );
}
