import { LinearGradient } from 'expo-linear-gradient';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconLabel } from '@/components/ui/icon-label';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { radii, spacing, useTheme } from '@/components/ui/theme';
import { useServices } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useShareFile } from '@/hooks/use-share-file';
import { createFileName } from '@/modules/export/file-name';
import type { TimeSpan } from '@/modules/model/monitor-summary';
import type { Test } from '@/modules/model/test-record';

import { MeasurementNote } from './measurement-note';

const APP_ICON = require('../../../assets/icon.png');

type ImagePreviewScreenProps = {
  /** Shown opposite the logo. */
  caption: string;
  /** The content of the image. It must hold no position, Wi-Fi name or custom server. */
  children: ReactNode;
  /** The PNG's file name is derived from `title` and `timestamp`. */
  title: string;
  timestamp: number;
  /** Says what the image leaves out or may reveal. */
  privacyNote?: string;
  /** The test that the image shows, if it shows only one. */
  test?: Test;
  /** The period of a result that rests on many tests. */
  timeSpan?: TimeSpan | null;
};

/** Shows the branded card exactly as it will be shared. */
export function ImagePreviewScreen({
  caption,
  children,
  title,
  timestamp,
  timeSpan,
  privacyNote = 'No location, Wi-Fi name or server address',
  test,
}: ImagePreviewScreenProps): ReactElement {
  const { colors, tones } = useTheme();
  const { goBack } = useAppNavigation();
  const { viewCapturer } = useServices();
  const { shareFile, isSharing } = useShareFile();
  const imageRef = useRef<View>(null);

  function shareImage(): void {
    shareFile(async () => ({
      fileName: createFileName(title, timestamp, 'png'),
      mimeType: 'image/png',
      encoding: 'base64',
      content: await viewCapturer.capturePng(imageRef),
    }));
  }

  return (
    <Screen
      header={<StackHeader title="Share as image" onBack={goBack} />}
      footer={
        <Button label="Share image" icon={Share} isLoading={isSharing} onPress={shareImage} />
      }
    >
      <View style={styles.preview}>
        {/* The frame rounds the corners, because some apps show transparent pixels as black. */}
        <View style={styles.frame}>
          <View
            ref={imageRef}
            collapsable={false}
            style={[styles.image, { backgroundColor: colors.background }]}
          >
            <LinearGradient
              colors={[tones.accent.tint, tones.upload.tint]}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 1 }}
              style={StyleSheet.absoluteFill}
            />
            <View style={styles.header}>
              <View style={styles.brand}>
                <Image source={APP_ICON} style={styles.logo} />
                <Text variant="button">Wayping</Text>
              </View>
              <Text variant="caption" color="secondary">
                {caption}
              </Text>
            </View>
            {children}
            <MeasurementNote test={test} timeSpan={timeSpan} />
          </View>
        </View>
        <View style={styles.privacyNote}>
          <IconLabel icon={ShieldCheck} label={privacyNote} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the image's padding, so its cards are as wide as on other screens.
  preview: {
    flexGrow: 1,
    gap: spacing.medium,
    justifyContent: 'center',
    marginHorizontal: -spacing.medium,
  },
  frame: { borderRadius: radii.sheet, overflow: 'hidden' },
  image: { gap: spacing.medium, paddingHorizontal: spacing.medium, paddingVertical: spacing.large },
  header: {
    alignItems: 'center',
    columnGap: spacing.small,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.tiny,
  },
  brand: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
  logo: { borderRadius: 8, height: 32, width: 32 },
  privacyNote: { alignSelf: 'center', maxWidth: '100%' },
});
