import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Router from 'lucide-react-native/icons/router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/app-context';
import { type DelayCause, diagnoseRoom } from '@/modules/analysis/assessment/diagnosis';
import type { RoomSurvey } from '@/modules/model/test-record';

import { describeDiagnosis } from './diagnosis-presentation';

const CAUSE_PRESENTATIONS: Record<DelayCause, { title: string; icon: LucideIcon }> = {
  wifi: { title: 'Wi-Fi is the weak link here', icon: Router },
  beyondRouter: { title: 'Your Wi-Fi responds quickly here', icon: Globe },
  both: { title: 'Wi-Fi is part of the delay here', icon: Router },
};

export function RoomDiagnosisNotice({ test }: { test: RoomSurvey }): ReactElement | null {
  const formatters = useFormatters();
  const diagnosis = diagnoseRoom(test);
  if (diagnosis === null) return null;
  return (
    <Notice
      {...CAUSE_PRESENTATIONS[diagnosis.cause]}
      tone="accent"
      message={describeDiagnosis(formatters, diagnosis, 'internet')}
    />
  );
}
