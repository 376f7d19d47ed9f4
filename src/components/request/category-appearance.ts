import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Building from 'lucide-react-native/icons/building-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Zap from 'lucide-react-native/icons/zap';
import type { Tint } from '../../themes';
import type { InstitutionCategory } from '../../types/api';

export const categoryAppearances: Record<
  InstitutionCategory,
  { icon: LucideIcon; tone: Tint }
> = {
  bank: { icon: Landmark, tone: 'indigo' },
  insurer: { icon: ShieldCheck, tone: 'teal' },
  employer: { icon: Briefcase, tone: 'slate' },
  government: { icon: Building, tone: 'slate' },
  utility: { icon: Zap, tone: 'orange' },
  school: { icon: GraduationCap, tone: 'plum' },
  other: { icon: Store, tone: 'slate' },
};
