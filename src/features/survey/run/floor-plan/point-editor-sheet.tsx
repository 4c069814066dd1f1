import Move from 'lucide-react-native/icons/move';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { PointSheet } from '@/components/domain/floor-plan/point-sheet';
import { Button, ButtonRow } from '@/components/ui/button';
import type { MeasurementPoint } from '@/modules/model/measurement-point';

import type { PlanEditor } from './use-plan-editor';

type PointEditorSheetProps = { editor: PlanEditor; point: MeasurementPoint };

export function PointEditorSheet({ editor, point }: PointEditorSheetProps): ReactElement {
  const { points, controls, setMode, leaveMode } = editor;

  function runControl(controlName: 'repeatPoint' | 'deletePoint'): void {
    leaveMode('inspect');
    controls?.[controlName](point.pointNumber);
  }

  return (
    <PointSheet point={point} points={points} onClose={() => leaveMode('inspect')}>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Move}
          label="Move"
          onPress={() => setMode({ kind: 'move', point })}
        />
        <Button
          variant="secondary"
          icon={Tag}
          label="Label"
          onPress={() => setMode({ kind: 'label', point })}
        />
        <Button
          variant="secondary"
          icon={RotateCw}
          label="Repeat"
          onPress={() => runControl('repeatPoint')}
        />
        <Button
          variant="secondary"
          icon={Trash}
          label="Delete"
          onPress={() => runControl('deletePoint')}
        />
      </ButtonRow>
    </PointSheet>
  );
}
