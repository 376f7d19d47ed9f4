import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks';
import type { Tone } from '../../themes';
import { Icon } from '../badges/Icon';
import { Caption } from '../typography/Caption';

interface FieldMessageProps {
  /** Without it, nothing is rendered. */
  message: string | undefined;
  /** `danger` is an error, which is announced; `neutral` is a hint. */
  tone?: Tone;
}

export function FieldMessage({ message, tone = 'danger' }: FieldMessageProps) {
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);

  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      {tone !== 'neutral' && (
        <View style={styles.icon}>
          <Icon icon={CircleAlert} size={15} color={tone} />
        </View>
      )}
      <Caption
        role={isError ? 'alert' : undefined}
        color={tone}
        style={styles.message}
      >
        {message}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: 2 },
  icon: { paddingTop: 2 },
  message: { flexShrink: 1 },
});
