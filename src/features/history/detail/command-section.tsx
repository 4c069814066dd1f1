import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useCopyText } from '@/hooks/use-copy-text';
import type { SpeedResult } from '@/modules/model/speed-result';
import { formatEquivalentCommand } from '@/modules/servers/equivalent-command';

const FOOTNOTES: Record<SpeedResult['mode'], string> = {
  tcp: 'In iperf3, -t is per direction.',
  udp: 'In iperf3, -t is per direction and -b is per stream.',
};

/** Wraps between flags. Plain text would also wrap after a flag's hyphen. */
function CommandLine({ line }: { line: string }): ReactElement {
  return (
    <View style={styles.line}>
      {line.split(/ (?=-|&& sleep)/).map((part) => (
        <Text key={part} variant="caption" style={styles.code}>
          {part}
        </Text>
      ))}
    </View>
  );
}

export function CommandSection({ result }: { result: SpeedResult }): ReactElement | null {
  const copyText = useCopyText();
  const command = formatEquivalentCommand(result);
  if (command === null) return null;

  return (
    <Section title="The same test with iperf3" footnote={FOOTNOTES[result.mode]}>
      <Card>
        <View accessible aria-label={command} style={styles.lines}>
          {command.split(/ (?=iperf3 -c )/).map((line) => (
            <CommandLine key={line} line={line} />
          ))}
        </View>
        <Button
          label="Copy command"
          variant="secondary"
          icon={Copy}
          onPress={() => copyText(command, 'Command copied')}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.small },
  line: { columnGap: spacing.small, flexDirection: 'row', flexWrap: 'wrap' },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), maxWidth: '100%' },
});
