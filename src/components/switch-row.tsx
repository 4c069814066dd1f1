import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { ListRow } from './list-row';
import { useTheme } from './theme';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
};

export function SwitchRow({ title, subtitle, isEnabled, onChange }: SwitchRowProps): ReactElement {
  const { tones } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={isEnabled}
          onValueChange={onChange}
          thumbColor="#FFFFFF"
          trackColor={{ false: tones.none.fill, true: tones.accent.fill }}
        />
      }
    />
  );
}
