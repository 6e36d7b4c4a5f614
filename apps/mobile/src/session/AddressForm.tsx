import { type ReactElement, useState } from 'react';

import { useSignIn } from '@msd/state';
import { Button } from '@msd/ui';

import { useBackButton } from '../device/useBackButton';
import { TextField, VERBATIM } from '../forms/TextField';
import { useAttempt } from '../forms/useAttempt';

import { Entrance } from './Entrance';

export function AddressForm({ onDone }: { onDone: () => void }): ReactElement {
  const { address, setAddress } = useSignIn();
  const [typed, setTyped] = useState(address);
  const { run, problem } = useAttempt();
  const submit = (): void => run(() => setAddress(typed).then(onDone));
  useBackButton(onDone);

  return (
    <Entrance title="Your company's server" caption="Your administrator can give you its address.">
      <TextField
        {...VERBATIM}
        label="Server address"
        inputMode="url"
        placeholder="https://sales.example.com"
        defaultValue={typed}
        problem={problem}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Button kind="primary" label="Save" onPress={submit} />
      <Button kind="plain" label="Back to sign in" onPress={onDone} />
    </Entrance>
  );
}
