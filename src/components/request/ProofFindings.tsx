import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ProofDifference } from '../../types/api';
import { makeSpacesNonBreaking } from '../../utils/text';
import { IconText } from '../typography/IconText';

const iconsByTone = { success: Check, warning: CircleAlert, neutral: ScanText };

export interface ProofFinding {
  tone: keyof typeof iconsByTone;
  text: string;
}

/** Longer text must wrap, or it would not fit a small phone at a font scale of 2. */
const MAX_UNBROKEN_LENGTH = 10;

/** Keeps a short value, such as a postal code or "Flat 2", on one line of a sentence. */
export function formatDifference({ typed, read }: ProofDifference) {
  const formatValue = (value: string) =>
    value.length <= MAX_UNBROKEN_LENGTH ? makeSpacesNonBreaking(value) : value;
  return { typed: formatValue(typed), read: formatValue(read) };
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
