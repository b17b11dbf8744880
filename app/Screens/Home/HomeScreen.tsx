import {useLayoutEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout} from '../../Components/feedback/Callout';
import {Page} from '../../Components/layout/Page';
import {useFailureText} from '../../Locales/useFailureText';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {useHeaderAction} from '../../Navigation/useHeaderAction';
import {useHomeQuery} from '../../Services/dashboardService';
import {Greeting} from './Greeting';
import {Shortcuts} from './Shortcuts';
import {SummaryTiles} from './SummaryTiles';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const failureText = useFailureText();
  const navigation = useAppNavigation();
  const {currentData, error, isFetching, refetch} = useHomeQuery({});

  useLayoutEffect(
    () => navigation.setOptions({headerTitle: () => <Greeting />}),
    [navigation],
  );
  useHeaderAction({
    icon: 'cog-outline',
    label: t('home.settings'),
    onPress: () => navigation.navigate('Settings'),
  });

  return (
    <Page onRefresh={refetch}>
      {error && (
        <Callout
          tone="warning"
          message={failureText(error)}
          action={{
            label: t('general.retry'),
            busy: isFetching,
            onPress: refetch,
          }}
        />
      )}
      <SummaryTiles summary={currentData} />
      <Shortcuts />
    </Page>
  );
}
