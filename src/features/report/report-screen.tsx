import { zodResolver } from '@hookform/resolvers/zod';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { NotFoundScreen } from '@/components/domain/not-found-screen';
import { Button } from '@/components/ui/button';
import { DiscardChangesGuard } from '@/components/ui/discard-changes-guard';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { ProgressView } from '@/components/ui/progress-view';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useFormatters } from '@/hooks/app-context';
import { type ScreenProps, useAppNavigation } from '@/hooks/use-app-navigation';
import { useSiteGroups } from '@/hooks/use-sites';
import {
  DEFAULT_REPORT_OPTIONS,
  reportOptionsSchema,
} from '@/modules/export/report/report-options';
import { getTestTitle } from '@/modules/format/test-title';

import { MissingEventsError } from './complete-events';
import { DisclosureSection } from './disclosure-section';
import {
  defineReport,
  getDefaultTitle,
  REPORT_LABELS,
  type ReportDefinition,
} from './report-definition';
import { useReportCreation } from './use-report-creation';

function FailureNotice({ error }: { error: Error }): ReactElement {
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const details =
    error instanceof MissingEventsError
      ? {
          message: `Part of “${getTestTitle(error.test)}” from ${formatDateTime(error.test.startedAt)} is missing on this phone.`,
          action: {
            label: 'Open that test',
            onPress: () => navigation.push('TestDetail', { testId: error.test.id }),
          },
        }
      : { message: 'Check that this phone has free storage, then try again.' };
  return <Notice icon={TriangleAlert} tone="poor" title="Couldn’t make the report" {...details} />;
}

function ReportForm({ definition }: { definition: ReportDefinition }): ReactElement {
  const navigation = useAppNavigation();
  const { createReport, cancelReport, progressRatio, isSharing, error } =
    useReportCreation(definition);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(reportOptionsSchema),
    defaultValues: DEFAULT_REPORT_OPTIONS,
  });
  const includesNetworkNames = useWatch({ control, name: 'includesNetworkNames' });
  const submitForm = handleSubmit((options) => createReport(options, () => reset(options)));
  const { title, author, note } = formState.dirtyFields;
  const header = <StackHeader title={REPORT_LABELS[definition.kind]} onBack={navigation.goBack} />;

  return (
    <>
      {progressRatio === null ? (
        <Screen
          header={header}
          footer={
            <Button
              icon={Share}
              label="Share PDF"
              isLoading={isSharing}
              onPress={() => void submitForm()}
            />
          }
        >
          {error !== null && <FailureNotice error={error} />}
          <FormField
            control={control}
            name="title"
            label="Title"
            placeholder={getDefaultTitle(definition, includesNetworkNames)}
          />
          <FormField
            control={control}
            name="author"
            label="Author"
            placeholder="Optional"
            autoCapitalize="words"
            autoComplete="name"
          />
          <FormField control={control} name="note" label="Note" placeholder="Optional" multiline />
          <DisclosureSection kind={definition.kind} control={control} />
        </Screen>
      ) : (
        <Screen
          header={header}
          footer={<Button variant="secondary" label="Cancel" onPress={cancelReport} />}
        >
          <ProgressView
            icon={FileText}
            title={progressRatio < 1 ? 'Reading your results' : 'Laying out the pages'}
            message="The report is made on this phone. Nothing is sent until you share it."
            ratio={progressRatio}
          />
        </Screen>
      )}
      <DiscardChangesGuard hasChanges={Boolean(title || author || note)} />
    </>
  );
}

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const groups = useSiteGroups();
  const definition = useMemo(() => defineReport(route.params, groups), [route.params, groups]);
  if (definition !== null) return <ReportForm definition={definition} />;

  return (
    <NotFoundScreen
      headerTitle="Report"
      icon={FileX}
      title="These results are no longer here"
      message="They were deleted or moved to another place."
    />
  );
}
