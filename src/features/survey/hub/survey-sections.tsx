import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEST_TYPE_PRESENTATIONS } from '@/components/domain/test-presentation';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { estimateSpeedSampleBytes } from '@/modules/measurement/speed-test/speed-sample-estimate';
import { estimateBytesPerHour } from '@/modules/measurement/survey/drive/data-estimate';
import { SURVEY_DEFINITIONS } from '@/modules/measurement/survey/survey-definitions';
import { type SurveyType, TEST_TYPES } from '@/modules/model/test-record';

type HubEntry = {
  sectionTitle: 'Outdoors' | 'Indoors' | 'Over time';
  description: string;
  describeDataUse: (formatBytes: (byteCount: number) => string) => string;
};

const describeProbeDataUse: HubEntry['describeDataUse'] = (formatBytes) =>
  `${formatBytes(estimateBytesPerHour('quality'))} an hour`;

const HUB_ENTRIES: Record<SurveyType, HubEntry> = {
  coverage: {
    sectionTitle: 'Outdoors',
    description: 'Map the connection as you walk',
    describeDataUse: describeProbeDataUse,
  },
  drive: {
    sectionTitle: 'Outdoors',
    description: 'Survey a whole journey',
    describeDataUse: (formatBytes) =>
      `Streaming ${formatBytes(estimateBytesPerHour('stream'))} an hour`,
  },
  room: {
    sectionTitle: 'Indoors',
    description: 'See how good one spot is',
    describeDataUse: (formatBytes) => `About ${formatBytes(estimateSpeedSampleBytes())} on Wi-Fi`,
  },
  floorPlan: {
    sectionTitle: 'Indoors',
    description: 'Map a whole home or office',
    describeDataUse: (formatBytes) => `About ${formatBytes(estimateSpeedSampleBytes())} a point`,
  },
  monitor: {
    sectionTitle: 'Over time',
    description: 'Catch drops and find their cause',
    describeDataUse: describeProbeDataUse,
  },
};

const SURVEY_TYPES = TEST_TYPES.filter((type) => type !== 'speed');
const SECTION_TITLES = [...new Set(SURVEY_TYPES.map((type) => HUB_ENTRIES[type].sectionTitle))];

type SurveyRowProps = { surveyType: SurveyType; isAvailable: boolean };

function SurveyRow({ surveyType, isAvailable }: SurveyRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatBytes } = useFormatters();
  const { label, icon } = TEST_TYPE_PRESENTATIONS[surveyType];
  const { description, describeDataUse } = HUB_ENTRIES[surveyType];
  const textColor = isAvailable ? 'primary' : 'secondary';

  const content = (
    <>
      <IconTile icon={icon} tone={isAvailable ? 'accent' : 'none'} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={textColor}>
          {label}
        </Text>
        <Text color={textColor}>{description}</Text>
        <Text variant="caption" color="secondary">
          {describeDataUse((byteCount) => formatBytes(byteCount).text)}
          {SURVEY_DEFINITIONS[surveyType].needsLocation && ' · Needs location'}
        </Text>
      </View>
    </>
  );

  if (!isAvailable) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={() => navigation.navigate('SurveySetup', { surveyType })}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** Every survey type, under the title of its section. */
export function SurveySections({ isAvailable }: { isAvailable: boolean }): ReactElement[] {
  return SECTION_TITLES.map((title) => (
    <Section key={title} title={title}>
      <ListCard>
        {SURVEY_TYPES.filter((type) => HUB_ENTRIES[type].sectionTitle === title).map((type) => (
          <SurveyRow key={type} surveyType={type} isAvailable={isAvailable} />
        ))}
      </ListCard>
    </Section>
  ));
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    paddingVertical: spacing.medium,
  },
  text: { flex: 1 },
});
