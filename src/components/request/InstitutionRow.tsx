import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Building from 'lucide-react-native/icons/building-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing, type Tint } from '../../themes';
import type { InstitutionCategory, RequestContent } from '../../types/api';
import { IconDisc } from '../badges/IconDisc';
import { Caption } from '../typography/Caption';
import { Typography } from '../typography/Typography';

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

export function UnlistedNames({ request }: { request: RequestContent }) {
  return request.unlistedInstitutionNames?.map(name => (
    <InstitutionRow key={name} institution={{ name }} />
  ));
}

const MIN_TEXT_WIDTH = 110;
const ICON_SIZE = 40;
const unlistedAppearance = { icon: Share, tone: 'neutral' } as const;

/** Aligns content below a row with the institution's name. */
export const INSTITUTION_TEXT_INSET = ICON_SIZE + spacing.md;

/** Memoized, because a recycled row often keeps its category. */
const CategoryCaption = memo(function CategoryCaptionContent({
  category,
}: {
  category?: InstitutionCategory;
}) {
  const { t } = useTranslation('request');
  return (
    <Caption>{t(category ? `category.${category}` : 'unlisted.label')}</Caption>
  );
});

interface InstitutionRowProps {
  /** An unlisted institution has no `category`. */
  institution: { name: string; category?: InstitutionCategory };
  /** Defaults to the category's name. Null shows none. */
  detail?: string | null;
  /** Truncates `detail` to this many lines. */
  detailLineLimit?: number;
  /** Moves below the text when both do not fit on one line. */
  badge?: ReactNode;
  /** Stays at the end of the row. */
  right?: ReactNode;
}

export function InstitutionRow({
  institution: { name, category },
  detail,
  detailLineLimit,
  badge,
  right,
}: InstitutionRowProps) {
  const { fontScale } = useWindowDimensions();
  const text = (
    <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
      <Typography variant="medium">{name}</Typography>
      {detail === undefined && <CategoryCaption category={category} />}
      {typeof detail === 'string' && (
        <Caption numberOfLines={detailLineLimit}>{detail}</Caption>
      )}
    </View>
  );

  return (
    <View style={styles.row}>
      <IconDisc
        {...(category ? categoryAppearances[category] : unlistedAppearance)}
        size={ICON_SIZE}
      />
      {badge ? (
        <View style={styles.content}>
          {text}
          {badge}
        </View>
      ) : (
        text
      )}
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
