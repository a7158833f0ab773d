import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '../layout';

const MIN_FIELD_WIDTH = 120;

/** Two fields side by side, such as the start and end of a range. Large text stacks them. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <Row gap={12} align="flex-start" isWrapping>
      <Column style={fieldStyle}>{first}</Column>
      <Column style={fieldStyle}>{second}</Column>
    </Row>
  );
}
