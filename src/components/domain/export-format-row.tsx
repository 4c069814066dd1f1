import type { LucideIcon } from 'lucide-react-native';
import Earth from 'lucide-react-native/icons/earth';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { LabelledProgressBar } from '@/components/ui/progress-bar';
import { spacing, useTheme } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import { type CreateFile, useShareFile } from '@/hooks/use-share-file';
import type { ExportFormat } from '@/modules/export/export-file';

const FORMAT_PRESENTATIONS: Record<
  ExportFormat,
  { title: string; subtitle: string; icon: LucideIcon }
> = {
  comma: { title: 'CSV', subtitle: 'For spreadsheets that write 1.5', icon: FileSpreadsheet },
  semicolon: {
    title: 'CSV with semicolons',
    subtitle: 'For spreadsheets that write 1,5',
    icon: FileSpreadsheet,
  },
  geojson: { title: 'GeoJSON', subtitle: 'For mapping tools', icon: MapIcon },
  kml: { title: 'KML', subtitle: 'For Google Earth', icon: Earth },
};

type ExportFormatRowProps = { format: ExportFormat; createFile: CreateFile };

export function ExportFormatRow({ format, createFile }: ExportFormatRowProps): ReactElement {
  const { tones } = useTheme();
  const { formatPercent } = useFormatters();
  const { shareFile, cancelFile, progressPercent, isSharing, isDisabled } = useShareFile();
  const { icon, ...texts } = FORMAT_PRESENTATIONS[format];

  if (progressPercent !== null) {
    return (
      <View>
        <ListRow
          title={texts.title}
          subtitle={`${formatPercent(progressPercent / 100)} ready`}
          leading={<IconTile icon={icon} />}
          trailing={<Button variant="secondary" label="Cancel" onPress={cancelFile} />}
        />
        <View style={styles.progress}>
          <LabelledProgressBar label="Making the file" ratio={progressPercent / 100} />
        </View>
      </View>
    );
  }
  return (
    <ListRow
      {...texts}
      leading={<IconTile icon={icon} />}
      trailing={isSharing && <ActivityIndicator color={tones.accent.fill} />}
      isDisabled={isDisabled}
      onPress={() => shareFile(createFile)}
    />
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: spacing.medium },
});
