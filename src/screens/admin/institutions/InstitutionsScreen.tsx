import FileUp from 'lucide-react-native/icons/file-up';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  ButtonRow,
  Chevron,
  DebouncedSearchField,
  EmptyState,
  PagedList,
  Screen,
  TabHeader,
  Touchable,
} from '../../../components';
import { DeactivatedBadge, InstitutionRow } from '../../../components/request';
import type { TabScreenProps } from '../../../navigation/types';
import { useTabBarInset } from '../../../navigation/useTabBarInset';
import { useListAdminInstitutionsInfiniteQuery } from '../../../redux/api';
import type { AdminInstitution } from '../../../types/api';

export function InstitutionsScreen({
  navigation,
}: TabScreenProps<'Institutions'>) {
  const { t } = useTranslation(['admin', 'request']);

  const paddingBottom = useTabBarInset();
  const [query, setQuery] = useState<string>();
  const institutions = useListAdminInstitutionsInfiniteQuery({ query });

  function renderInstitution(institution: AdminInstitution) {
    const { id, name, category, email, active, misdirectedNoticeCount } =
      institution;
    const earlierLinksText = misdirectedNoticeCount
      ? t('institutions.earlierLinks', { count: misdirectedNoticeCount })
      : undefined;
    const labelParts = [
      name,
      t(`request:category.${category}`),
      email,
      !active && t('institutions.deactivated'),
      earlierLinksText,
    ];
    return (
      <Touchable
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() =>
          navigation.navigate('InstitutionForm', { institutionId: id })
        }
      >
        <InstitutionRow
          institution={institution}
          detail={active ? email : undefined}
          detailLineLimit={1}
          badge={
            <>
              {!active && <DeactivatedBadge />}
              {earlierLinksText ? (
                <Badge icon={Unlink} tone="warning" label={earlierLinksText} />
              ) : null}
            </>
          }
          right={<Chevron />}
        />
      </Touchable>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <>
          <TabHeader
            title={t('institutions.title')}
            subtitle={t('institutions.subtitle')}
          />
          <DebouncedSearchField
            label={t('institutions.search')}
            onQueryChange={setQuery}
          />
        </>
      }
    >
      <PagedList
        key={query}
        query={institutions}
        hasPlainRows
        paddingBottom={paddingBottom}
        renderItem={renderInstitution}
        header={
          <ButtonRow>
            <Button
              compact
              icon={Plus}
              label={t('institutions.add')}
              aria-label={t('form.addTitle')}
              onPress={() => navigation.navigate('InstitutionForm')}
            />
            <Button
              compact
              variant="secondary"
              icon={FileUp}
              label={t('institutions.import')}
              onPress={() => navigation.navigate('ImportInstitutions')}
            />
          </ButtonRow>
        }
        emptyState={
          <EmptyState
            icon={query ? SearchX : Landmark}
            tone={query ? 'neutral' : 'success'}
            title={t(`institutions.${query ? 'noMatch' : 'empty'}.title`)}
            message={t(`institutions.${query ? 'noMatch' : 'empty'}.message`)}
          />
        }
      />
    </Screen>
  );
}
