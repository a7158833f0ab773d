import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';

interface StatisticProps {
  label: string;
  value: string;
  unit?: string;
  variant?: 'number' | 'numberLarge' | 'numberHero';
}

/** A small label over a large value. Several in a Row share its width. */
export function Statistic({ label, value, unit, variant = 'number' }: StatisticProps): ReactNode {
  return (
    <Column
      accessible
      aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
      style={{ flexGrow: 1, flexShrink: 1 }}
    >
      <Text variant="secondary">{label}</Text>
      <Row gap={4} align="baseline">
        <Text variant={variant} style={{ flexShrink: 0 }}>
          {value}
        </Text>
        {unit ? (
          <Text variant={variant === 'number' ? 'secondaryStrong' : 'heading'} color="textSecondary">
            {unit}
          </Text>
        ) : null}
      </Row>
    </Column>
  );
}
