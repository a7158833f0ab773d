import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';

interface StepperProps {
  value: number;
  valueText: string;
  minimum: number;
  maximum: number;
  decrementLabel: string;
  incrementLabel: string;
  onStep: (direction: -1 | 1) => void;
}

export function Stepper({
  value,
  valueText,
  minimum,
  maximum,
  decrementLabel,
  incrementLabel,
  onStep,
}: StepperProps): ReactNode {
  return (
    <Row>
      <IconButton
        icon={Minus}
        label={decrementLabel}
        isTinted
        isDisabled={value <= minimum}
        onPress={() => onStep(-1)}
      />
      <Text
        variant="bodyStrong"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        style={{ minWidth: 44 }}
      >
        {valueText}
      </Text>
      <IconButton
        icon={Plus}
        label={incrementLabel}
        isTinted
        isDisabled={value >= maximum}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
