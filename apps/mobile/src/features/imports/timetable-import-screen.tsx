import type { Term } from '@campus/domain';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../ui/form/picker-field';
import { OptionSheet } from '../../ui/option-sheet';
import { QueryScreen } from '../../ui/query-screen';
import { MissingTermScreen } from '../terms/missing-term-screen';
import { useTerms } from '../terms/term-queries';
import { ImportScreen } from './import-screen';

/** Without the `termId` parameter, it selects the term that starts last. */
function TermImportScreen({ terms }: { terms: Term[] }): ReactNode {
  const { t } = useTranslation('imports');
  const { termId } = useLocalSearchParams<{ termId?: string }>();
  const term = terms.find(({ id }) => id === termId) ?? terms[0];
  if (!term) return <MissingTermScreen title={t('timetable.title')} />;
  return (
    <ImportScreen key={term.id} target={{ kind: 'timetable', termId: term.id }} subtitle={term.name}>
      <PickerField
        label={t('term')}
        icon={ChevronDown}
        valueText={term.name}
        renderPicker={(closePicker) => (
          <OptionSheet
            title={t('term')}
            options={terms.map(({ id, name }) => ({ value: id, label: name }))}
            value={term.id}
            onChange={(id) => router.setParams({ termId: id })}
            onClose={closePicker}
          />
        )}
      />
    </ImportScreen>
  );
}

export function TimetableImportScreen(): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <QueryScreen query={useTerms()} title={t('timetable.title')}>
      {(terms) => <TermImportScreen terms={terms} />}
    </QueryScreen>
  );
}
