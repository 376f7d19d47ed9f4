import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanText from 'lucide-react-native/icons/scan-text';
import { IconText } from '../typography/IconText';

const iconsByTone = { success: Check, warning: CircleAlert, neutral: ScanText };

export interface ProofFinding {
  tone: keyof typeof iconsByTone;
  text: string;
}

export function ProofFindings({ findings }: { findings: ProofFinding[] }) {
  return findings.map(({ tone, text }) => (
    <IconText
      key={text}
      icon={iconsByTone[tone]}
      gap="sm"
      variant="label"
      color={tone}
    >
      {text}
    </IconText>
  ));
}
