import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkRow} from '../../Components/controls/LinkRow';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {Panel} from '../../Components/layout/Panel';
import {Section} from '../../Components/layout/Section';
import {ListCard} from '../../Components/lists/ListCard';
import {useMyCenters} from '../../Hooks/Directory/useCenters';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useHeaderAction} from '../../Navigation/useHeaderAction';
import {SearchableList} from './parts/SearchableList';

export function ManageDirectoryScreen({
  navigation,
}: ScreenProps<'ManageDirectory'>): ReactElement {
  const {t} = useTranslation();
  const centers = useMyCenters();
  const add = {
    label: t('directory.center.add'),
    onPress: () => navigation.navigate('CenterEditor', {}),
  };
  useHeaderAction({icon: 'plus', ...add});

  return (
    <SearchableList
      items={centers}
      textOf={({code, name, address}) => `${code} ${name} ${address}`}
      header={
        <>
          <Panel divided>
            <LinkRow
              icon="file-import-outline"
              label={t('directory.import.title')}
              hint={t('directory.import.hint')}
              onPress={() => navigation.navigate('ImportFiles')}
            />
            <LinkRow
              icon="shape-outline"
              label={t('directory.categories.title')}
              hint={t('directory.categories.hint')}
              onPress={() => navigation.navigate('ManageCategories')}
            />
          </Panel>
          <Section title={t('directory.center.yours')} />
        </>
      }
      empty={
        <EmptyState
          icon="office-building-outline"
          title={t('directory.center.none')}
          message={t('directory.center.noneHint')}
          action={add}
        />
      }
      renderItem={({id, code, name, address}) => (
        <ListCard
          icon="office-building-outline"
          title={name}
          lines={[`${code} · ${address}`]}
          onPress={() => navigation.navigate('ManageCenter', {id})}
        />
      )}
    />
  );
}
