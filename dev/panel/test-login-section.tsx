import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import type { AccountFailure } from '@/modules/account/account-request';
import type { AccountStore } from '@/modules/account/account-store';
import { TEST_LOGIN } from '@dev/emulators/test-login';

import { PanelSection } from './panel-controls';

export function TestLoginSection({ accountStore }: { accountStore: AccountStore }): ReactElement {
  const { account, signIn } = useStore(accountStore);
  const [failure, setFailure] = useState<AccountFailure | null>(null);

  return (
    <PanelSection title="Test login">
      <label>
        Email <output>{TEST_LOGIN.email}</output>
      </label>
      <label>
        Password <output>{TEST_LOGIN.password}</output>
      </label>
      <button disabled={account !== null} onClick={() => void signIn(TEST_LOGIN).then(setFailure)}>
        Use the test login
      </button>
      {failure !== null && <output>Sign-in failed: {failure}</output>}
    </PanelSection>
  );
}
