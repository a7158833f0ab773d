import { getBandRoles } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADII, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { formatBandValue } from './band-appearance';
import { PressableResistor, type BandSelectionProps } from './pressable-resistor';

const TAB_TEXT_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.3 };

/** The resistor, with a line from each band to a tab that names its colour and value. */
export function BandSelector(props: BandSelectionProps): ReactNode {
  const { resistor, selectedRole, onSelectRole } = props;
  const { t } = useTranslation('resistor');
  const language = useLanguage();
  const { colors } = useTheme();
  return (
    <View style={styles.selector}>
      <PressableResistor {...props} />
      <Row role="tablist" style={{ borderRadius: RADII.input, backgroundColor: colors.surface }}>
        {getBandRoles(resistor.bandCount).map((role) => {
          const isSelected = role === selectedRole;
          const colorName = t(`colors.${resistor[role]}`);
          return (
            <Touchable
              key={role}
              role="tab"
              aria-label={`${t(`roles.${role}`)}: ${colorName}`}
              aria-selected={isSelected}
              onPress={() => onSelectRole(role)}
              style={[styles.tab, isSelected && { backgroundColor: colors.accent }]}
            >
              <Text {...TAB_TEXT_PROPS} variant="captionStrong" color={isSelected ? 'onAccent' : 'text'}>
                {formatBandValue(role, resistor[role], language)}
              </Text>
              <Text {...TAB_TEXT_PROPS} variant="caption" color={isSelected ? 'onAccent' : 'textSecondary'}>
                {colorName}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { alignSelf: 'center', width: '100%', maxWidth: 420 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: RADII.input,
  },
});
