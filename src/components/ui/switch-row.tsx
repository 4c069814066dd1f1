import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { ListRow } from './list-row';
import { useTheme } from './theme';
import { useDoubleTapGuard } from './use-double-tap-guard';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
};

export function SwitchRow({ title, subtitle, isEnabled, onChange }: SwitchRowProps): ReactElement {
  const { tones } = useTheme();
  const { recordTouch, runPress } = useDoubleTapGuard();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={isEnabled}
          onTouchStart={recordTouch}
          onValueChange={(value) => runPress(() => onChange(value))}
          thumbColor="#FFFFFF"
          trackColor={{ false: tones.none.fill, true: tones.accent.fill }}
        />
      }
    />
  );
}
