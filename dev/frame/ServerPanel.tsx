import { requestJson, type Failures } from '../dev-api';
import { Switch } from './Switch';
import { usePolledJson } from './usePolledJson';

export function ServerPanel() {
  const [failures, setFailures] = usePolledJson<Failures>('/dev/failures');
  if (failures === undefined) {
    return null;
  }

  const saveFailures = (changes: Partial<Failures>) => {
    setFailures({ ...failures, ...changes });
    requestJson('PUT', '/dev/failures', { ...failures, ...changes });
  };

  return (
    <section>
      <h2>Server</h2>
      <Switch
        label="Fail SMTP"
        checked={failures.smtp}
        onChange={smtp => saveFailures({ smtp })}
      />
      <Switch
        label="Fail push"
        checked={failures.push}
        onChange={push => saveFailures({ push })}
      />
    </section>
  );
}
