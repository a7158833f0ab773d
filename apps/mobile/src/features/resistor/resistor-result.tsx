import {
  decodeResistor,
  formatResistance,
  localizeNumbers,
  type Resistor,
  type ResistorReading,
} from '@campus/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { TEXT_VARIANTS } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { TEMPERATURE_COEFFICIENT_UNIT } from './band-appearance';

const RESULT_HEIGHT = TEXT_VARIANTS.number.lineHeight + TEXT_VARIANTS.secondary.lineHeight;

function ReadingText({ reading }: { reading: ResistorReading }): ReactNode {
  const { t } = useTranslation('resistor');
  const language = useLanguage();
  const formatOhms = (ohms: number): string => localizeNumbers(formatResistance(ohms), language);
  const { resistanceOhms, minOhms, maxOhms, tolerancePercent, temperatureCoefficientPpm } = reading;
  const coefficientText = temperatureCoefficientPpm
    ? ` ${temperatureCoefficientPpm}\u00A0${TEMPERATURE_COEFFICIENT_UNIT}`
    : '';
  const ratingText = localizeNumbers(`±${tolerancePercent}%${coefficientText}`, language);
  useAnnouncement(`${formatOhms(resistanceOhms)} ${ratingText}`);
  return (
    <>
      <Text variant="number" align="center">
        {formatOhms(resistanceOhms)}{' '}
        <Text variant="number" color="accent" style={{ fontSize: 24 }}>
          {ratingText}
        </Text>
      </Text>
      <Text variant="secondary" align="center" maxFontSizeMultiplier={1.3}>
        {t('range', { minimum: formatOhms(minOhms), maximum: formatOhms(maxOhms) })}
      </Text>
    </>
  );
}

function BlackFirstBandMessage(): ReactNode {
  const { t } = useTranslation('resistor');
  const { colors } = useTheme();
  useAnnouncement(t('blackFirstBand.title'));
  return (
    <>
      <Row gap={4}>
        <CircleAlert size={18} color={colors.danger} />
        <Text variant="bodyStrong" color="danger">
          {t('blackFirstBand.title')}
        </Text>
      </Row>
      <Text variant="secondary" align="center">
        {t('blackFirstBand.message')}
      </Text>
    </>
  );
}

export function ResistorResult({ resistor }: { resistor: Resistor }): ReactNode {
  const reading = decodeResistor(resistor);
  return (
    <Column align="center" justify="center" style={{ minHeight: RESULT_HEIGHT }}>
      {reading ? <ReadingText reading={reading} /> : <BlackFirstBandMessage />}
    </Column>
  );
}
