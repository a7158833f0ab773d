import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

interface DebouncedSearch {
  /** The text once it has stopped changing, so that a typed word sends one request. */
  search: string;
  /** The props of a SearchField. */
  searchProps: { value: string; onChange: (value: string) => void };
}

export function useDebouncedSearch(): DebouncedSearch {
  const [value, setValue] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return { search, searchProps: { value, onChange: setValue } };
}
