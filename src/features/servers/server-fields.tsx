import { type ReactElement, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';

import { FormField } from '@/components/ui/form-field';
import { type CommandOptions, parseCommandOptions } from '@/modules/servers/command-options';
import { formatPortRange, parseServerAddress } from '@/modules/servers/server-address';
import {
  DEFAULT_PORT_TEXT,
  type ServerFormInput,
  type ServerFormOutput,
} from '@/modules/servers/server-form';

import { CommandOffer } from './command-offer';

type ServerFieldsProps = {
  form: UseFormReturn<ServerFormInput, unknown, ServerFormOutput>;
  onSubmit: () => void;
};

export function ServerFields({ form, onSubmit }: ServerFieldsProps): ReactElement {
  const addressText = useWatch({ control: form.control, name: 'address' });
  // Keeps the offer after the field's command has been replaced by its host.
  const [replacedCommand, setReplacedCommand] = useState<CommandOptions | null>(null);
  const command = parseServerAddress(addressText).isValid
    ? (parseCommandOptions(addressText) ?? replacedCommand)
    : null;

  /** Parses the address field, and writes its host and port range to their own fields. */
  function splitAddressIntoFields(): void {
    const address = parseServerAddress(form.getValues('address'));
    if (!address.isValid) return;
    setReplacedCommand(command);
    const { host, portRange } = address.value;
    const updateOptions = { shouldDirty: true, shouldValidate: true };
    form.setValue('address', host, updateOptions);
    if (portRange !== null) form.setValue('ports', formatPortRange(portRange), updateOptions);
  }

  return (
    <>
      <FormField
        control={form.control}
        name="address"
        label="Host"
        placeholder="192.168.1.10"
        hint="A computer running “iperf3 -s”. You can also paste a link or an iperf3 command."
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onEndEditing={splitAddressIntoFields}
        onSubmitEditing={() => form.setFocus('ports')}
      />
      <FormField
        control={form.control}
        name="ports"
        label="Port"
        placeholder={DEFAULT_PORT_TEXT}
        hint="One port, or a range such as 5201-5210."
        // iOS's number pad has no hyphen.
        keyboardType={Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' })}
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <FormField
        control={form.control}
        name="name"
        label="Name (optional)"
        placeholder="Office server"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
      {command !== null && <CommandOffer {...command} />}
    </>
  );
}
