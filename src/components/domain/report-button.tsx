import FileText from 'lucide-react-native/icons/file-text';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { type ReportSubject, useAppNavigation } from '@/hooks/use-app-navigation';

type ReportButtonProps = Partial<Pick<ComponentProps<typeof Button>, 'label' | 'variant'>> & {
  subject: ReportSubject;
};

export function ReportButton({
  subject,
  label = 'Report',
  ...buttonProps
}: ReportButtonProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      {...buttonProps}
      icon={FileText}
      label={label}
      onPress={() => navigation.navigate('Report', subject)}
    />
  );
}
