import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StateView } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/theme';
import { useIsCompactHeight } from '@/components/ui/use-is-compact-height';

type FormIntroductionProps = { icon: LucideIcon; tone?: Tone; title: string; message: string };

/** The heading of an account form. A small phone shows only `message`, to keep the fields in view. */
export function FormIntroduction(props: FormIntroductionProps): ReactElement {
  if (useIsCompactHeight()) return <Text color="secondary">{props.message}</Text>;
  // The wrapper keeps the StateView from growing to fill the screen.
  return (
    <View>
      <StateView {...props} />
    </View>
  );
}
