import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from './form/search-field';
import { ListGroup } from './list-group';
import { OptionRow } from './selection-rows';
import { Sheet } from './sheet';
import { Text } from './text';

const MIN_SEARCHABLE_OPTION_COUNT = 15;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Chooses one option and closes. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matchingOptions = options.filter(({ label }) =>
    label.toLowerCase().includes(search.trim().toLowerCase()),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField label={t('search')} value={search} onChange={setSearch} />
      )}
      {matchingOptions.length === 0 && (
        <Text color="textSecondary" align="center">
          {t('noMatches')}
        </Text>
      )}
      <ListGroup>
        {matchingOptions.map((option) => (
          <OptionRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
