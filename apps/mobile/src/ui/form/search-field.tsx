import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../icon-button';
import { Row } from '../layout';
import { useTheme } from '../theme';
import { RADII, TOUCH_TARGET } from '../tokens';
import { ThemedTextInput } from './themed-text-input';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      style={{
        minHeight: TOUCH_TARGET,
        paddingLeft: 16,
        borderRadius: RADII.full,
        backgroundColor: colors.surfaceMuted,
      }}
    >
      <Search size={20} color={colors.textSecondary} />
      <ThemedTextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={{ paddingHorizontal: 12 }}
      />
      {value !== '' && <IconButton icon={X} label={t('clearSearch')} onPress={() => onChange('')} />}
    </Row>
  );
}
