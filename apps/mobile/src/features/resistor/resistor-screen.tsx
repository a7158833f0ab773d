import { BAND_COUNTS, type BandCount } from '@campus/domain';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Palette from 'lucide-react-native/icons/palette';
import { useReducer, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { GUTTER, RADII } from '../../ui/tokens';
import { BandSelector } from './band-selector';
import { ResistanceField } from './resistance-field';
import { INITIAL_EDITOR_STATE, reduceEditorState } from './resistor-editor';
import { ResistorResult } from './resistor-result';
import { SwatchGrid } from './swatch-grid';

/** The result stays in view while the controls scroll. The value field opens above it, clear of the keyboard. */
export function ResistorScreen(): ReactNode {
  const { t } = useTranslation('resistor');
  const [state, dispatch] = useReducer(reduceEditorState, INITIAL_EDITOR_STATE);
  const { resistor, selectedRole, isFieldOpen, typedValue } = state;
  const selectBandCount = (bandCount: BandCount): void => dispatch({ type: 'selectBandCount', bandCount });

  const resultCard = (
    <Card
      color="accentTint"
      gap={4}
      style={{ paddingHorizontal: 8, paddingVertical: 12, borderRadius: RADII.sheet }}
    >
      <BandSelector
        resistor={resistor}
        selectedRole={selectedRole}
        onSelectRole={(role) => dispatch({ type: 'selectRole', role })}
      />
      <ResistorResult resistor={resistor} />
    </Card>
  );
  const controls = (
    <Column gap={12}>
      <SegmentedControl
        label={t('bandCount')}
        options={BAND_COUNTS.map((bandCount) => ({
          value: bandCount,
          label: t('bandCountOption', { bandCount }),
        }))}
        value={resistor.bandCount}
        onChange={selectBandCount}
      />
      <SwatchGrid
        resistor={resistor}
        role={selectedRole}
        onSelectColor={(color) => dispatch({ type: 'selectColor', color })}
      />
    </Column>
  );

  return (
    <Screen
      title={t('title')}
      isScrollable={isFieldOpen}
      actions={
        <Button
          label={t(isFieldOpen ? 'value.close' : 'value.open')}
          icon={isFieldOpen ? Palette : Keyboard}
          variant="plain"
          isCompact
          onPress={() => dispatch({ type: 'toggleField' })}
        />
      }
    >
      {isFieldOpen ? (
        <Column gap={12}>
          <ResistanceField
            typedValue={typedValue}
            onChange={(value) => dispatch({ type: 'enterValue', typedValue: value })}
            bandCount={resistor.bandCount}
            onSelectBandCount={selectBandCount}
          />
          {resultCard}
          {controls}
        </Column>
      ) : (
        <>
          <Column style={{ paddingHorizontal: GUTTER }}>{resultCard}</Column>
          <ScrollView contentContainerStyle={{ paddingHorizontal: GUTTER, paddingVertical: 12 }}>
            {controls}
          </ScrollView>
        </>
      )}
    </Screen>
  );
}
