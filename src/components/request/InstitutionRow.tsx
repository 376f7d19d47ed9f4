import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../themes';
import type { InstitutionCategory } from '../../types/api';
import { IconDisc } from '../badges/IconDisc';
import { Typography } from '../typography/Typography';
import { categoryAppearances } from './category-appearance';

const MIN_TEXT_WIDTH = 110;
const ICON_SIZE = 40;
const unlistedAppearance = { icon: Share, tone: 'neutral' } as const;

/** Aligns content below a row with the institution's name. */
export const INSTITUTION_TEXT_INSET = ICON_SIZE + spacing.md;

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
  const { t } = useTranslation('request');
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <IconDisc
        {...(category ? categoryAppearances[category] : unlistedAppearance)}
        size={ICON_SIZE}
      />
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Typography variant="medium">{name}</Typography>
          {detail !== null && (
            <Typography
              variant="caption"
              color="secondary"
              numberOfLines={detailLineLimit}
            >
              {detail ??
                t(category ? `category.${category}` : 'unlisted.label')}
            </Typography>
          )}
        </View>
        {badge}
      </View>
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
