import { coordinatesSchema, formatCoordinates, parseCoordinates, type Coordinates } from '@campus/domain';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';
import { useDevice } from '../../device/device-context';
import type { PointPickerMapProps } from '../../device/ui-services';
import { useTheme } from '../theme';
import { RADII } from '../tokens';
import { TextField, type FormBinding } from './text-field';

/** Validates the text of a CoordinatesField. Its rule message is `common:coordinates.rule`. */
export const coordinatesTextSchema: v.GenericSchema<string, Coordinates> = v.pipe(
  v.string(),
  v.maxLength(2000),
  v.transform((text): unknown => parseCoordinates(text) ?? text),
  coordinatesSchema,
);

type CoordinatesFieldProps<Values extends FieldValues> = FormBinding<Values> &
  Pick<PointPickerMapProps, 'radiusM' | 'initialCenter'>;

/** A point that is picked on the map, typed or pasted. It works without a map too. */
export function CoordinatesField<Values extends FieldValues>({
  radiusM,
  initialCenter,
  ...binding
}: CoordinatesFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PointPickerMap } = useDevice();
  const { field } = useController({ control: binding.control, name: binding.name });
  return (
    <>
      {PointPickerMap && (
        <View
          style={{
            height: 240,
            borderRadius: RADII.card,
            overflow: 'hidden',
            backgroundColor: colors.surfaceMuted,
          }}
        >
          <PointPickerMap
            point={parseCoordinates(field.value)}
            radiusM={radiusM}
            initialCenter={initialCenter}
            accessibilityLabel={t('coordinates.map')}
            onPick={(point) => field.onChange(formatCoordinates(point))}
          />
        </View>
      )}
      <TextField
        hint={t(PointPickerMap ? 'coordinates.hint' : 'coordinates.hintWithoutMap')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        {...binding}
      />
    </>
  );
}
