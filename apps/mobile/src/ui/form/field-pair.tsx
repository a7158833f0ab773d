import type { ReactNode } from 'react';
import { Column, Row } from '../layout';

/** Two fields side by side, such as the start and end of a range. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <Row gap={12} align="flex-start">
      <Column flex={1}>{first}</Column>
      <Column flex={1}>{second}</Column>
    </Row>
  );
}
