import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from './icon-button';
import { TextField } from './text-field';

type SearchFieldProps = {
  label: string;
  query: string;
  onChange: (query: string) => void;
  shouldAutoFocus?: boolean;
};

export function SearchField({
  label,
  query,
  onChange,
  shouldAutoFocus,
}: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={shouldAutoFocus}
      enterKeyHint="search"
      trailing={
        query !== '' && <IconButton icon={X} label="Clear search" onPress={() => onChange('')} />
      }
    />
  );
}
