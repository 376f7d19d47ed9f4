import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Card, Divider, Typography } from '../../components';
import { AddressRoute, HouseholdLine } from '../../components/request';
import { useFormatters } from '../../i18n';
import type { RequestVersion } from '../../types/api';
import { listMemberNames } from '../../utils/request';

/** Only a rejected version has a successor, so each earlier version has a reason and a note. */
export function EarlierVersionCard({ version }: { version: RequestVersion }) {
  const { t } = useTranslation('request');
  const { formatDate } = useFormatters();

  return (
    <Card gap="md">
      <View>
        <Typography variant="strong">
          {t('detail.version', {
            version: version.version,
            date: formatDate(version.submittedAt),
          })}
        </Typography>
        <Caption>
          {t('summary.rejected.message', {
            reason: t(`rejectReason.${version.rejectReason ?? 'other'}`),
          })}
        </Caption>
      </View>
      <Typography selectable>{version.adminNote}</Typography>
      <Divider />
      <AddressRoute
        currentAddress={version.currentAddress}
        newAddress={version.newAddress}
        effectiveDate={version.effectiveDate}
        endDate={version.endDate}
      />
      <HouseholdLine memberNames={listMemberNames(version)} />
    </Card>
  );
}
