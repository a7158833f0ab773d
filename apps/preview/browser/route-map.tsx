import type { RouteMapProps } from '@campus/mobile/src/device/run-services';
import { RouteDrawing } from '@campus/mobile/src/features/runs/route-drawing';
import { projectToViewport, type Viewport } from '@campus/mobile/src/features/runs/route-viewport';
import { useIsOnline } from '@campus/mobile/src/runtime/runtime-context';
import { useTheme } from '@campus/mobile/src/ui/theme';
import { CAMPUS_CENTER } from '@campus/mobile/test/fakes/fake-hardware';
import { useId, type ReactNode } from 'react';

const BLOCK_SIZE_M = 100;
const STREET_WIDTH_M = 10;

function StreetGrid({ viewport }: { viewport: Viewport }): ReactNode {
  const { colors } = useTheme();
  const patternId = useId();
  const { x, y } = projectToViewport(viewport, CAMPUS_CENTER);
  const blockSize = { width: BLOCK_SIZE_M, height: BLOCK_SIZE_M };
  return (
    <>
      <pattern
        {...blockSize}
        id={patternId}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${x} ${y}) scale(${viewport.pixelsPerMeter})`}
      >
        <rect
          {...blockSize}
          fill="none"
          stroke={colors.surface}
          strokeWidth={STREET_WIDTH_M}
          opacity={0.55}
        />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}

/** A street grid stands in for the tiles. Like them, it is missing in airplane mode. */
export function BrowserRouteMap(props: RouteMapProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <RouteDrawing
      {...props}
      renderBackground={(viewport) => isOnline && <StreetGrid viewport={viewport} />}
    />
  );
}
