import type { PropsWithChildren, ReactNode } from 'react';
import { Button, type ButtonProps } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'aria-label' | 'icon' | 'onPress'>;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap={12}>
      <Row justify="space-between" gap={8}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {action && (
          <Button
            {...action}
            variant="plain"
            isCompact
            style={{ marginVertical: -12, paddingHorizontal: 0, flexShrink: 1 }}
          />
        )}
      </Row>
      {children}
    </Column>
  );
}
