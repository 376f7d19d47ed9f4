import History from 'lucide-react-native/icons/history';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import {
  useAddressFormats,
  useLastApprovedRequest,
  useServices,
} from '../../../hooks';
import {
  toAddressValues,
  type AddressValues,
} from '../../../redux/draft/draft';
import {
  addressChanged,
  currentAddressPrefilled,
} from '../../../redux/draft/draft-slice';
import { useAppStore } from '../../../redux/hooks';
import { findAddressFormat } from '../../../utils/address-format';
import { OpenRequestBanner } from '../OpenRequestBanner';
import { createBlankAddress } from './address-values';
import { AddressStep } from './AddressStep';

export function CurrentAddressStep() {
  const { t } = useTranslation('newRequest');
  const store = useAppStore();
  const { locale } = useServices();
  const { addressFormats } = useAddressFormats();
  const lastAddress = useLastApprovedRequest()?.newAddress;
  const [isPrefilled, setIsPrefilled] = useState(false);

  // Runs again as responses arrive, but never over what the user entered or another request supplied.
  useEffect(() => {
    const { origin, isEdited } = store.getState().draft;
    if (origin.kind !== 'new' || isEdited) {
      return;
    }
    const { regionCode } = locale.getDeviceLocale();
    const values = lastAddress
      ? toAddressValues(lastAddress)
      : createBlankAddress(findAddressFormat(addressFormats, regionCode));
    store.dispatch(currentAddressPrefilled(values));
    setIsPrefilled(lastAddress !== undefined);
  }, [addressFormats, lastAddress, locale, store]);

  /** Most moves stay within a country. */
  function prefillNewCountry({ country }: AddressValues) {
    if (store.getState().draft.newAddress.country === '') {
      const format = findAddressFormat(addressFormats, country);
      const values = createBlankAddress(format);
      store.dispatch(addressChanged({ name: 'newAddress', values }));
    }
  }

  return (
    <AddressStep
      name="currentAddress"
      onComplete={prefillNewCountry}
      banners={
        <>
          <OpenRequestBanner />
          {isPrefilled && (
            <Banner
              icon={History}
              tone="success"
              message={t('address.prefilled')}
            />
          )}
        </>
      }
    />
  );
}
