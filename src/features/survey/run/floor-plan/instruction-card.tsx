import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRegionName } from '@/components/domain/floor-plan/plan-geometry';
import { getPointTitle } from '@/components/domain/floor-plan/point-presentation';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { Action } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import type { Formatters } from '@/modules/format/formatters';
import { estimateSpeedSampleBytes } from '@/modules/measurement/speed-test/speed-sample-estimate';
import { MAX_POINT_COUNT } from '@/modules/model/measurement-point';

import type { PlanEditor } from './use-plan-editor';

type Instruction = {
  title: string;
  message: string;
  action?: Action;
};

/** Returns null when the last point's card says what to do. */
function getInstruction(
  { formatBytes, formatSpeed }: Formatters,
  editor: PlanEditor,
): Instruction | null {
  const { request, points, remainingPoints, mode, controls } = editor;
  if (controls === null) return null;
  if (mode.kind === 'move') {
    return {
      title: `Move ${getPointTitle(mode.point)}`,
      message: 'Tap where you stood. The point keeps its results.',
      action: { label: 'Cancel', onPress: () => editor.leaveMode('move') },
    };
  }
  if (request.server === null) {
    return {
      title: 'This survey can’t add points',
      message: 'Its server was forgotten when Wayping closed. Finish it, then survey again.',
    };
  }
  if (points.length >= MAX_POINT_COUNT) {
    return {
      title: `A survey holds ${MAX_POINT_COUNT} points`,
      message: 'Finish it, or delete a point to add another.',
    };
  }
  if (mode.kind === 'markRouter') {
    return {
      title: 'Where’s the router?',
      message: 'Tap its position on the plan.',
      action: { label: 'Not on this floor', onPress: () => editor.markRouter(null) },
    };
  }

  const [nextPoint] = remainingPoints;
  if (nextPoint !== undefined) {
    const { label, position, downMbps, isDownLowerBound } = nextPoint;
    const totalCount = request.previousPoints.length;
    const previousResult =
      downMbps === 0 ? 'no connection' : formatSpeed(downMbps, isDownLowerBound).text;
    return {
      title: `${totalCount - remainingPoints.length + 1} of ${totalCount}: ${label ?? getRegionName(position)}`,
      message: `Go to the blue dot.${downMbps === null ? '' : ` Last time it had ${previousResult}.`}`,
    };
  }
  if (points.length > 0) return null;

  const dataUse = `A point uses about ${formatBytes(estimateSpeedSampleBytes()).text}, and more on fast Wi-Fi.`;
  return request.routerPosition === null
    ? { title: 'Tap where you stand', message: `Stay there until the phone vibrates. ${dataUse}` }
    : { title: 'Start beside the router', message: `Stand next to it, then tap it. ${dataUse}` };
}

export function InstructionCard({ editor }: { editor: PlanEditor }): ReactElement | null {
  const instruction = getInstruction(useFormatters(), editor);
  if (instruction === null) return null;
  const { title, message, action } = instruction;

  return (
    <Card>
      <View aria-live="polite" style={styles.text}>
        <Text variant="heading">{title}</Text>
        <Text color="secondary">{message}</Text>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.tiny } });
