import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import type { RouteMapProps } from '../../device/run-services';
import { Column } from '../../ui/layout';
import { IconEmblem } from '../../ui/state-message';
import { useTheme } from '../../ui/theme';
import { RouteDrawing } from './route-drawing';

/** Shows the route on the phone's map, or on a blank background when the build has no map. */
export function RouteMap(props: RouteMapProps): ReactNode {
  const { t } = useTranslation('runs');
  const { colors } = useTheme();
  const MapComponent = useDevice().TiledRouteMap ?? RouteDrawing;
  const hasCoordinates = props.segments.length > 0 || props.position !== undefined;
  return (
    <Column
      accessible
      role="img"
      aria-label={t('map.label')}
      flex={1}
      align="center"
      justify="center"
      style={{ backgroundColor: colors.surfaceMuted }}
    >
      {hasCoordinates ? <MapComponent {...props} /> : <IconEmblem icon={SatelliteDish} />}
    </Column>
  );
}
