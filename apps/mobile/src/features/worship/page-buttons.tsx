import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface PageButtonsProps {
  title: string;
  index: number;
  firstIndex: number;
  lastIndex: number;
  previousLabel: string;
  nextLabel: string;
  onChange: (index: number) => void;
}

/** The title of a month or year between the buttons for the previous and the next one. */
export function PageButtons({
  title,
  index,
  firstIndex,
  lastIndex,
  previousLabel,
  nextLabel,
  onChange,
}: PageButtonsProps): ReactNode {
  return (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label={previousLabel}
        isDisabled={index <= firstIndex}
        onPress={() => onChange(index - 1)}
      />
      <Text variant="secondaryStrong" role="heading" align="center">
        {title}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={nextLabel}
        isDisabled={index >= lastIndex}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}
