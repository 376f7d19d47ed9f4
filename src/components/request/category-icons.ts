import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Building from 'lucide-react-native/icons/building-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Zap from 'lucide-react-native/icons/zap';
import type { InstitutionCategory } from '../../types/api';

export const categoryIcons: Record<InstitutionCategory, LucideIcon> = {
  bank: Landmark,
  insurer: ShieldCheck,
  employer: Briefcase,
  government: Building,
  utility: Zap,
  school: GraduationCap,
  other: Store,
};
