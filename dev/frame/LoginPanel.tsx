import type { TestAccount, TestLogin } from '../dev-api';
import { usePolledJson } from './usePolledJson';

interface LoginPanelProps {
  onSignIn: (account: TestAccount) => void;
}

export function LoginPanel({ onSignIn }: LoginPanelProps) {
  const [logins] = usePolledJson<TestLogin[]>('/dev/logins');
  return (
    <section>
      <h2>Test logins</h2>
      {logins === undefined && <p>Waiting for the server.</p>}
      {logins?.map(({ account, description }) => (
        <button key={account.email} onClick={() => onSignIn(account)}>
          {account.fullName}
          <small>{description}</small>
        </button>
      ))}
    </section>
  );
}
