import {
  RUNNING_STATUSES,
  type ImportStatus,
} from '@sanh/common/directory/importEndpoints';
import {SECOND} from '@sanh/common/rules/dates';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../../Components/controls/Action';
import {ActionButton} from '../../../Components/controls/ActionButton';
import {FactRow} from '../../../Components/display/FactRow';
import {Meter} from '../../../Components/display/Meter';
import {Callout} from '../../../Components/feedback/Callout';
import {Loaded} from '../../../Components/feedback/Loaded';
import {useAttempt} from '../../../Components/feedback/useAttempt';
import {Page} from '../../../Components/layout/Page';
import {Panel} from '../../../Components/layout/Panel';
import {useOnline} from '../../../Hooks/useOnline';
import {useFormat} from '../../../Locales/useFormat';
import type {ScreenProps} from '../../../Navigation/ScreenTable';
import {
  useConfirmImportMutation,
  useImportQuery,
} from '../../../Services/importService';
import {ImportChanges} from './ImportChanges';
import {ImportProblems} from './ImportProblems';
import {importTones} from './statusTones';

export function ImportDetailScreen({
  navigation,
  route,
}: ScreenProps<'ImportDetail'>): ReactElement {
  const {id} = route.params;
  const {t} = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const attempt = useAttempt();
  const [confirm, {isLoading: confirming}] = useConfirmImportMutation();
  const [running, setRunning] = useState(false);
  const query = useImportQuery({id}, {pollingInterval: running ? SECOND : 0});
  if (
    query.currentData &&
    RUNNING_STATUSES.includes(query.currentData.status) !== running
  ) {
    setRunning(!running);
  }

  const chooseAgain = {
    label: t('directory.import.chooseAgain'),
    onPress: () => navigation.goBack(),
  };
  const actions: Partial<Record<ImportStatus, Action>> = {
    ready: {
      label: t('directory.import.confirm'),
      busy: confirming,
      disabled: !online,
      onPress: () => attempt(() => confirm({id}).unwrap()),
    },
    refused: chooseAgain,
    failed: chooseAgain,
    done: {
      label: t('general.done'),
      onPress: () => navigation.popTo('ManageDirectory'),
    },
  };

  return (
    <Loaded query={query}>
      {({status, progress, report, fileNames}) => {
        const title = t(`directory.import.status.${status}`);
        const action = actions[status];
        return (
          <Page footer={action && <ActionButton {...action} />}>
            <Callout
              tone={importTones[status]}
              title={title}
              message={t(`directory.import.advice.${status}`)}
            />
            {running && (
              <Panel>
                <FactRow
                  label={fileNames.join(', ')}
                  value={format.percent(progress, 0)}
                />
                <Meter value={progress} label={title} />
              </Panel>
            )}
            {report && status === 'refused' && (
              <ImportProblems report={report} />
            )}
            {report && (status === 'ready' || status === 'done') && (
              <ImportChanges report={report} />
            )}
          </Page>
        );
      }}
    </Loaded>
  );
}
