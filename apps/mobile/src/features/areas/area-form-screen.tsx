import { areaSchema, formatCoordinates, type Area } from '@campus/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { CoordinatesField, coordinatesTextSchema } from '../../ui/form/coordinates-field';
import { FormScreen } from '../../ui/form/form-containers';
import { createIntegerTextSchema } from '../../ui/form/integer-text-schemas';
import { NumberField } from '../../ui/form/number-field';
import { SwitchField } from '../../ui/form/switch-field';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { QueryItemScreen } from '../../ui/query-screen';
import { useAreas, useSaveArea } from './area-queries';

const DEFAULT_RADIUS_M = 100;

const radiusTextSchema = createIntegerTextSchema(areaSchema.entries.radiusM);
const areaFormSchema = v.pipe(
  v.object({
    ...v.pick(areaSchema, ['name', 'active']).entries,
    center: coordinatesTextSchema,
    radiusM: radiusTextSchema,
  }),
  v.transform(({ center, ...area }) => ({ ...area, ...center })),
);

function AreaForm({ area }: { area?: Area }): ReactNode {
  const { t } = useTranslation(['areas', 'common']);
  const { data: areas } = useAreas();
  const form = useSchemaForm({
    schema: areaFormSchema,
    defaultValues: {
      name: area?.name ?? '',
      center: area ? formatCoordinates(area) : '',
      radiusM: String(area?.radiusM ?? DEFAULT_RADIUS_M),
      active: area?.active ?? true,
    },
    ruleMessages: { center: t('common:coordinates.rule') },
  });
  const { control } = form;
  const radius = v.safeParse(radiusTextSchema, useWatch({ control, name: 'radiusM' }));

  return (
    <FormScreen
      title={t(area ? 'editArea' : 'newArea')}
      form={form}
      mutation={useSaveArea(area?.id)}
      successMessage={t('saved')}
    >
      <TextField
        control={control}
        name="name"
        label={t('name')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <CoordinatesField
        control={control}
        name="center"
        label={t('centre')}
        radiusM={radius.success ? radius.output : undefined}
        initialCenter={areas?.[0]}
      />
      <NumberField control={control} name="radiusM" label={t('radius')} hint={t('radiusHint')} unit="m" />
      {area && <SwitchField control={control} name="active" label={t('active')} hint={t('activeHint')} />}
    </FormScreen>
  );
}

export function NewAreaScreen(): ReactNode {
  return <AreaForm />;
}

export function EditAreaScreen(): ReactNode {
  const { areaId } = useLocalSearchParams<{ areaId: string }>();
  return (
    <QueryItemScreen query={useAreas()} id={areaId}>
      {(area) => <AreaForm area={area} />}
    </QueryItemScreen>
  );
}
