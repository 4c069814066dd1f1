import Database from 'lucide-react-native/icons/database';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEST_TYPE_PRESENTATIONS } from '@/components/domain/test-presentation';
import { Card } from '@/components/ui/card';
import { IconLabel } from '@/components/ui/icon-label';
import { IconTile } from '@/components/ui/icon-tile';
import { Chevron } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { estimateBytesPerHour } from '@/modules/measurement/survey/drive/data-estimate';
import { SURVEY_DEFINITIONS } from '@/modules/measurement/survey/survey-definitions';
import type { SurveyType } from '@/modules/model/test-record';

const DESCRIPTIONS: Record<SurveyType, string> = {
  coverage: 'Walk around and map where the connection is strong or weak.',
  drive: 'Mount your phone and survey a whole journey.',
  room: 'Check a spot’s best and worst moments, and compare spots to place a router or mesh node.',
};

type SurveyCardProps = { surveyType: SurveyType; isAvailable: boolean };

export function SurveyCard({ surveyType, isAvailable }: SurveyCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatBytes } = useFormatters();
  const { label, icon } = TEST_TYPE_PRESENTATIONS[surveyType];
  const probeWarning = `About ${formatBytes(estimateBytesPerHour('quality')).text} an hour`;
  const streamWarning = `${formatBytes(estimateBytesPerHour('stream')).text} when streaming`;
  const dataWarning = surveyType === 'drive' ? `${probeWarning}, ${streamWarning}` : probeWarning;

  function openSetup(): void {
    navigation.navigate('SurveySetup', { surveyType });
  }

  return (
    <Card onPress={isAvailable ? openSetup : undefined} style={styles.card}>
      <View style={styles.titleRow}>
        <IconTile icon={icon} tone={isAvailable ? 'accent' : 'none'} />
        <Text variant="heading" color={isAvailable ? 'primary' : 'secondary'} style={styles.title}>
          {label}
        </Text>
        {isAvailable && <Chevron />}
      </View>
      <Text color={isAvailable ? 'primary' : 'secondary'}>{DESCRIPTIONS[surveyType]}</Text>
      <View style={styles.requirements}>
        <IconLabel icon={Database} label={dataWarning} />
        {SURVEY_DEFINITIONS[surveyType].needsLocation && (
          <IconLabel icon={MapPin} label="Needs your location" />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.screen },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.medium },
  title: { flex: 1 },
  requirements: { gap: spacing.tiny },
});
