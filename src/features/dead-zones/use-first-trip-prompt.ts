import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ComponentProps } from 'react';

import type { InsightPrompt } from '@/components/domain/insight-prompt';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function useFirstTripPrompt(): ComponentProps<typeof InsightPrompt> {
  const navigation = useAppNavigation();
  return {
    icon: MapPinOff,
    title: 'Find your dead zones',
    message: 'Walk or drive a route twice on cellular to see where it keeps losing connection.',
    action: {
      label: 'Record a drive',
      onPress: () => navigation.navigate('SurveySetup', { surveyType: 'drive' }),
    },
  };
}
