import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ImportFailureNotice } from '@/components/domain/sites/import-failure-notice';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { spacing, useTheme } from '@/components/ui/theme';
import { useServices } from '@/hooks/app-context';
import { useFloorImageImport } from '@/hooks/use-floor-image-import';
import type { NewFloorFields } from '@/modules/sites/site-store';

import { NewFloorDialog } from './new-floor-dialog';

type SourceCardProps = { icon: LucideIcon; label: string; onPress: () => void };

function SourceCard({ icon, label, onPress }: SourceCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon={icon} />
      <Text variant="label" isCentered>
        {label}
      </Text>
    </Card>
  );
}

function ProgressCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <ActivityIndicator color={useTheme().tones.accent.text} />
      <Text variant="label" color="secondary" isCentered>
        Preparing your picture…
      </Text>
    </Card>
  );
}

type AddFloorSectionProps = {
  title: string;
  footnote?: string;
  suggestedName: string;
  /** Throws when the floor cannot be saved. */
  onAdd: (fields: NewFloorFields) => void;
};

export function AddFloorSection({
  title,
  footnote,
  ...dialogProps
}: AddFloorSectionProps): ReactElement {
  const { imageService } = useServices();
  const [isAddingGrid, setIsAddingGrid] = useState(false);
  const {
    mutate: importImage,
    reset: clearOutcome,
    data: outcome,
    variables: importSource,
    isPending,
  } = useFloorImageImport();

  useEffect(() => importImage('pending'), [importImage]);

  function openGridDialog(): void {
    clearOutcome();
    setIsAddingGrid(true);
  }

  return (
    <Section title={title} footnote={footnote}>
      {outcome?.status === 'failed' && <ImportFailureNotice reason={outcome.reason} />}
      <View style={styles.cards}>
        {isPending && importSource !== 'pending' ? (
          <ProgressCard />
        ) : (
          <>
            {imageService.canUseCamera && (
              <SourceCard icon={Camera} label="Take photo" onPress={() => importImage('camera')} />
            )}
            <SourceCard
              icon={ImageIcon}
              label="Pick image"
              onPress={() => importImage('library')}
            />
            <SourceCard icon={Grid3x3} label="Blank grid" onPress={openGridDialog} />
          </>
        )}
      </View>
      {outcome?.status === 'imported' && (
        <NewFloorDialog {...dialogProps} image={outcome.image} onClose={clearOutcome} />
      )}
      {isAddingGrid && (
        <NewFloorDialog {...dialogProps} image={null} onClose={() => setIsAddingGrid(false)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flex: 1,
    gap: spacing.small,
    justifyContent: 'center',
    minHeight: 104,
    paddingHorizontal: spacing.tiny,
  },
  cards: { flexDirection: 'row', gap: spacing.small },
});
