import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Typography } from '../../components';
import { useAddressText } from '../../hooks/useAddressText';
import { usePeopleText } from '../../hooks/usePeopleText';
import { spacing, useTheme } from '../../themes';
import type { Address } from '../../types/api';

interface PinnedFactsProps {
  name: string;
  memberNames?: string[];
  address: Address;
}

export function PinnedFacts({
  name,
  memberNames = [],
  address,
}: PinnedFactsProps) {
  const { t } = useTranslation('request');
  const { formatNames } = usePeopleText();
  const { colors } = useTheme();
  const addressParts = useAddressText().listAddressParts(address, {
    includeCountry: true,
  });

  // The font scale is capped, so that the document keeps most of the screen.
  return (
    <View accessible style={[styles.bar, { backgroundColor: colors.surface }]}>
      <MapPin size={20} color={colors.secondaryText} />
      <Column fill>
        <Typography variant="strong" maxFontSizeMultiplier={1.4}>
          {name}
        </Typography>
        {memberNames.length > 0 && (
          <Typography variant="captionMedium" maxFontSizeMultiplier={1.4}>
            {t('people.with', { names: formatNames(memberNames) })}
          </Typography>
        )}
        <Typography variant="label" maxFontSizeMultiplier={1.4}>
          {addressParts.join(', ')}
        </Typography>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.gutter,
  },
});
