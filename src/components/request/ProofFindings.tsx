import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanText from 'lucide-react-native/icons/scan-text';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../themes';
import { Row } from '../layout/Flex';
import { Typography } from '../typography/Typography';

const iconsByTone = { success: Check, warning: CircleAlert, neutral: ScanText };

export interface ProofFinding {
  tone: keyof typeof iconsByTone;
  text: string;
}

export function ProofFindings({ findings }: { findings: ProofFinding[] }) {
  const { tones } = useTheme();

  return findings.map(({ tone, text }) => {
    const Icon = iconsByTone[tone];
    return (
      <Row key={text} gap="sm" align="stretch">
        <Icon size={16} color={tones[tone].text} style={styles.icon} />
        <Typography variant="label" color={tone} style={styles.text}>
          {text}
        </Typography>
      </Row>
    );
  });
}

const styles = StyleSheet.create({
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
