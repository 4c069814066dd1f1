import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { getTestGrade } from '@/modules/history/test-grade';
import type { FloorPlanSurvey } from '@/modules/model/test-record';

import { FloorThumbnail } from './floor-thumbnail';
import { useFloorConclusion } from './use-floor-conclusion';
import { GradeBadge } from '../badge';

type FloorRowProps = { test: FloorPlanSurvey; title: string; onPress: () => void };

/** A ListCard's row with a survey's thumbnail, conclusion and grade. */
export function FloorRow({ test, title, onPress }: FloorRowProps): ReactElement {
  const conclusion = useFloorConclusion(test);
  const grade = getTestGrade(test);
  return (
    <ListRow
      leading={<FloorThumbnail test={test} />}
      title={title}
      subtitle={conclusion?.title}
      badge={grade && <GradeBadge grade={grade} />}
      trailing={null}
      onPress={onPress}
    />
  );
}
