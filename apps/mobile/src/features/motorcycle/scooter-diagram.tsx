import type { ServiceStatus, TopicId } from '@campus/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import { SCOOTER_SIZE, ScooterDrawing } from './scooter-drawing';
import { TopicMarker } from './topic-marker';

const { width: WIDTH, height: HEIGHT } = SCOOTER_SIZE;
const COLUMN_WIDTH = WIDTH / 5;

/** `x` and `y` locate the topic's part in the drawing. */
interface Callout {
  topicId: TopicId;
  x: number;
  y: number;
}

// One entry for each column of markers. Null leaves room for the handlebar.
const UPPER_CALLOUTS: (Callout | null)[] = [
  { topicId: 'tyres', x: 48, y: 160 },
  null,
  { topicId: 'spark_plug', x: 190, y: 138 },
  { topicId: 'air_filter', x: 252, y: 135 },
  { topicId: 'chain', x: 324, y: 21 },
];
const LOWER_CALLOUTS: Callout[] = [
  { topicId: 'brakes', x: 70, y: 170 },
  { topicId: 'battery', x: 150, y: 157 },
  { topicId: 'oil', x: 211, y: 168 },
  { topicId: 'cvt_belt', x: 252, y: 168 },
  { topicId: 'gear_oil', x: 286, y: 171 },
];

/** A line from a marker's column at `startY`, vertical and then at 45 degrees, to a dot on its part. */
function LeaderLine({
  x,
  y,
  columnIndex,
  startY,
}: Callout & { columnIndex: number; startY: number }): ReactNode {
  const { colors } = useTheme();
  const startX = (columnIndex + 0.5) * COLUMN_WIDTH;
  const bendY = y + Math.sign(startY - y) * Math.abs(x - startX);
  return (
    <G>
      <Path
        d={`M${startX} ${startY}V${bendY}L${x} ${y}`}
        fill="none"
        stroke={colors.textSecondary}
        strokeOpacity={0.7}
      />
      <Circle cx={x} cy={y} r={4} fill={colors.text} stroke={colors.surface} strokeWidth={1.5} />
    </G>
  );
}

/** A scooter has no drive chain, so the chain is drawn beside it. */
function ChainInset(): ReactNode {
  const { colors } = useTheme();
  return (
    <G fill={colors.surface} stroke={colors.accent} strokeWidth={1.2}>
      <Circle cx={290} cy={34} r={4.5} />
      <Circle cx={326} cy={34} r={9.5} />
      <Circle cx={326} cy={34} r={3} />
      <Path
        d="M289 26L324 21A13 13 0 1 1 324 47L289 42A8 8 0 0 1 289 26Z"
        fill="none"
        strokeWidth={2.6}
        strokeDasharray={[2, 4]}
        strokeLinecap="round"
      />
    </G>
  );
}

export function ScooterDiagram({
  getStatus,
}: {
  getStatus: (topicId: TopicId) => ServiceStatus | undefined;
}): ReactNode {
  function renderMarkers(callouts: (Callout | null)[], isLabelAbove: boolean): ReactNode {
    return (
      <Row align={isLabelAbove ? 'flex-end' : 'flex-start'}>
        {callouts.map((callout, columnIndex) => (
          <View key={columnIndex} style={{ flex: 1 }}>
            {callout && (
              <TopicMarker
                topicId={callout.topicId}
                status={getStatus(callout.topicId)}
                isLabelAbove={isLabelAbove}
              />
            )}
          </View>
        ))}
      </Row>
    );
  }

  function renderLeaderLines(callouts: (Callout | null)[], startY: number): ReactNode {
    return callouts.map(
      (callout, columnIndex) =>
        callout && <LeaderLine key={columnIndex} {...callout} columnIndex={columnIndex} startY={startY} />,
    );
  }

  return (
    <Card color="accentTint" gap={0} style={{ paddingHorizontal: 4, borderRadius: RADII.sheet }}>
      {renderMarkers(UPPER_CALLOUTS, true)}
      <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <ScooterDrawing strokeWidth={1.8} />
          <ChainInset />
          {renderLeaderLines(UPPER_CALLOUTS, 0)}
          {renderLeaderLines(LOWER_CALLOUTS, HEIGHT)}
        </Svg>
      </View>
      {renderMarkers(LOWER_CALLOUTS, false)}
    </Card>
  );
}
