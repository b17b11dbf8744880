import {brandEndpoints} from '@sanh/common/brands/endpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkRow} from '../../Components/controls/LinkRow';
import {SwitchRow} from '../../Components/controls/SwitchRow';
import {Typography} from '../../Components/display/Typography';
import {Callout} from '../../Components/feedback/Callout';
import {Loaded} from '../../Components/feedback/Loaded';
import {useAttempt} from '../../Components/feedback/useAttempt';
import {Panel} from '../../Components/layout/Panel';
import {Section} from '../../Components/layout/Section';
import {useMayCall} from '../../Hooks/useSession';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {
  useBrandStoresQuery,
  useLinkBrandStoresMutation,
} from '../../Services/brandService';

interface Props {
  brandId: string;
}

/** Management links the tenant's stores to the brand; the tenant sees which are. */
export function BrandStores({brandId: id}: Props): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const navigation = useAppNavigation();
  const mayLink = useMayCall(brandEndpoints.linkStores);
  const query = useBrandStoresQuery({id});
  const [linkStores, {isLoading: linking}] = useLinkBrandStoresMutation();
  const stores = query.currentData?.items ?? [];
  const shown = stores.filter(store => mayLink || store.linked);

  function toggle(storeId: string): Promise<boolean> {
    const storeIds = stores
      .filter(store => store.linked !== (store.id === storeId))
      .map(store => store.id);
    return attempt(() => linkStores({id, storeIds}).unwrap());
  }

  const rows = shown.map(
    ({id: storeId, centerId, name, centerName, unitCode, linked}) => {
      const words = {label: name, hint: `${centerName} · ${unitCode}`};
      return mayLink ? (
        <SwitchRow
          key={storeId}
          {...words}
          value={linked}
          disabled={linking || query.isFetching}
          onChange={() => toggle(storeId)}
        />
      ) : (
        <LinkRow
          key={storeId}
          {...words}
          onPress={() =>
            navigation.navigate('StoreDetail', {centerId, id: storeId})
          }
        />
      );
    },
  );

  return (
    <Section title={t('brands.stores.title')}>
      {mayLink && (
        <Typography variant="caption" tone="muted">
          {t('brands.stores.hint')}
        </Typography>
      )}
      <Loaded query={query}>
        {() =>
          rows.length > 0 ? (
            <Panel divided>{rows}</Panel>
          ) : (
            <Callout
              tone="neutral"
              message={t(
                `brands.stores.${mayLink ? 'noneToLink' : 'noneLinked'}`,
              )}
            />
          )
        }
      </Loaded>
    </Section>
  );
}
