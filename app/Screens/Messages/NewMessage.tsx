import {skipToken} from '@reduxjs/toolkit/query';
import type {Tenant} from '@sanh/common/accounts/tenantEndpoints';
import type {Center} from '@sanh/common/directory/models';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../Components/controls/ActionButton';
import {PickSheet} from '../../Components/forms/PickSheet';
import {itemsOf} from '../../Components/lists/PagedList';
import {useCenterOptions} from '../../Hooks/Directory/useCenterOptions';
import {useMyCenters} from '../../Hooks/Directory/useCenters';
import {useDirectoryStatus} from '../../Hooks/Directory/useDirectoryStatus';
import {useSettled} from '../../Hooks/useSettled';
import {useTenancy} from '../../Hooks/useTenancy';
import type {Parties} from '../../Services/Outbox/entry';
import {useTenantsInfiniteQuery} from '../../Services/tenantService';

interface Props {
  onChosen: (parties: Parties) => void;
}

/** Without a center it asks for one; with it, for a tenant there. */
interface Question {
  center?: Center;
}

/** Asks for the center, unless there is only one, and asks management for the tenant. */
export function NewMessage({onChosen}: Props): ReactElement {
  const {t} = useTranslation();
  const [question, setQuestion] = useState<Question>();
  const [search, setSearch] = useState('');
  const query = useSettled(search);
  const center = question?.center;

  const tenancy = useTenancy();
  const centers = [...tenancy.centers, ...useMyCenters()];
  const matches = useTenantsInfiniteQuery(
    center ? {centerId: center.id, query} : skipToken,
  );

  function answer(
    place?: Center,
    tenant: Tenant | undefined = tenancy.tenant,
  ): void {
    if (!place || !tenant) return setQuestion({center: place});
    onChosen({
      centerId: place.id,
      centerName: place.name,
      tenantId: tenant.id,
      tenantName: tenant.legalName,
    });
  }

  const whichCenter = {
    title: t('messages.whichCenter'),
    options: useCenterOptions(centers),
    query: useDirectoryStatus(),
    emptyHint: t('messages.noCenter'),
    onPick: (picked: string) => answer(centers.find(({id}) => id === picked)),
  };
  const whichTenant = {
    title: t('messages.whichTenant'),
    options: itemsOf(matches).map(({id, legalName}) => ({
      value: id,
      label: legalName,
    })),
    query: matches,
    onSearch: setSearch,
    onPick: (picked: string) =>
      answer(
        center,
        itemsOf(matches).find(({id}) => id === picked),
      ),
  };

  return (
    <>
      <ActionButton
        compact
        variant="secondary"
        icon="message-plus-outline"
        label={t('messages.new')}
        onPress={() => answer(centers.length === 1 ? centers[0] : undefined)}
      />
      {/* One sheet asks both, since iOS opens no modal while another closes. */}
      <PickSheet
        {...(center ? whichTenant : whichCenter)}
        visible={!!question}
        selected={[]}
        onClose={() =>
          setQuestion(latest => (latest === question ? undefined : latest))
        }
      />
    </>
  );
}
