import { offsetCoordinates } from '@campus/domain';
import type { PointPickerMapProps } from '@campus/mobile/src/device/ui-services';
import { useTheme } from '@campus/mobile/src/ui/theme';
import { CAMPUS_CENTER } from '@campus/mobile/test/fakes/fake-hardware';
import { useId, type MouseEvent, type ReactNode } from 'react';

const MAX_CIRCLE_RADIUS_PX = 100;
const MIN_METERS_PER_PIXEL = 1.5;

/** A map without tiles: a street grid centred on the point. */
export function BrowserPointPickerMap({
  point,
  initialCenter,
  radiusM = 0,
  accessibilityLabel,
  onPick,
}: PointPickerMapProps): ReactNode {
  const { colors } = useTheme();
  const patternId = useId();
  const metersPerPixel = Math.max(radiusM / MAX_CIRCLE_RADIUS_PX, MIN_METERS_PER_PIXEL);

  function handleClick({ clientX, clientY, currentTarget }: MouseEvent<SVGSVGElement>): void {
    const { x, y, width, height } = currentTarget.getBoundingClientRect();
    const eastPx = clientX - x - width / 2;
    const northPx = y + height / 2 - clientY;
    const bearingDegrees = (Math.atan2(eastPx, northPx) * 180) / Math.PI;
    onPick(
      offsetCoordinates(
        point ?? initialCenter ?? CAMPUS_CENTER,
        Math.hypot(eastPx, northPx) * metersPerPixel,
        bearingDegrees,
      ),
    );
  }

  return (
    <svg role="img" aria-label={accessibilityLabel} width="100%" height="100%" onClick={handleClick}>
      <pattern
        id={patternId}
        width="72"
        height="52"
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-12)"
      >
        <rect x="4" y="4" width="64" height="44" rx="4" fill={colors.divider} />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      {point && (
        <circle
          cx="50%"
          cy="50%"
          r={radiusM / metersPerPixel}
          fill={`${colors.accent}26`}
          stroke={colors.accent}
          strokeWidth="2"
        />
      )}
      {point && (
        <circle cx="50%" cy="50%" r="7" fill={colors.accent} stroke={colors.surface} strokeWidth="3" />
      )}
    </svg>
  );
}
