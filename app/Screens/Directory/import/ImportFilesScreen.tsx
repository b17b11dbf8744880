import {
  MAX_IMPORT_FILES,
  sheetKind,
} from '@sanh/common/directory/importEndpoints';
import type {StoredFile} from '@sanh/common/files/endpoints';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../../Components/controls/ActionButton';
import {HeaderAction} from '../../../Components/controls/HeaderAction';
import {Glyph} from '../../../Components/display/Glyph';
import {StatusChip} from '../../../Components/display/StatusChip';
import {Typography} from '../../../Components/display/Typography';
import {useAttempt} from '../../../Components/feedback/useAttempt';
import {Page} from '../../../Components/layout/Page';
import {Panel} from '../../../Components/layout/Panel';
import {Row} from '../../../Components/layout/Row';
import {Section} from '../../../Components/layout/Section';
import {ListCard} from '../../../Components/lists/ListCard';
import {useOnline} from '../../../Hooks/useOnline';
import {useOperatorTime} from '../../../Hooks/useOperatorTime';
import {useDevice} from '../../../Hooks/useServices';
import type {ScreenProps} from '../../../Navigation/ScreenTable';
import {useUploadMutation} from '../../../Services/fileService';
import {
  useImportsInfiniteQuery,
  useStartImportMutation,
} from '../../../Services/importService';
import {importTones} from './statusTones';

export function ImportFilesScreen({
  navigation,
}: ScreenProps<'ImportFiles'>): ReactElement {
  const {t} = useTranslation();
  const device = useDevice();
  const online = useOnline();
  const attempt = useAttempt();
  const time = useOperatorTime();
  const [upload, {isLoading: uploading}] = useUploadMutation();
  const [start, {isLoading: starting}] = useStartImportMutation();
  const recent =
    useImportsInfiniteQuery({limit: 3}).currentData?.pages[0]?.items ?? [];
  const [files, setFiles] = useState<StoredFile[]>([]);

  async function addFile(): Promise<void> {
    const file = await device.files.pick('spreadsheet');
    if (!file) return;
    const stored = await upload({kind: 'import', file}).unwrap();
    // A corrected file takes the place of its earlier version.
    setFiles(chosen => [
      ...chosen.filter(({name}) => name !== stored.name),
      stored,
    ]);
  }

  async function check(): Promise<void> {
    const {id} = await start({fileUrls: files.map(file => file.url)}).unwrap();
    navigation.navigate('ImportDetail', {id});
  }

  return (
    <Page
      footer={
        <ActionButton
          label={t('directory.import.check')}
          busy={starting}
          disabled={!online || uploading || files.length === 0}
          onPress={() => attempt(check)}
        />
      }>
      <Panel>
        <Typography tone="muted">{t('directory.import.intro')}</Typography>
        {files.map(file => (
          <Row key={file.url}>
            <Glyph name="file-table-outline" tone="primary" />
            <Typography variant="strong" style={styles.name}>
              {file.name}
            </Typography>
            <HeaderAction
              icon="close"
              tone="muted"
              label={t('directory.import.dropFile', {name: file.name})}
              onPress={() => setFiles(files.filter(other => other !== file))}
            />
          </Row>
        ))}
        {files.length < MAX_IMPORT_FILES && (
          <ActionButton
            compact
            variant="secondary"
            icon="plus"
            label={t('directory.import.addFile')}
            busy={uploading}
            disabled={!online}
            onPress={() => attempt(addFile)}
          />
        )}
      </Panel>
      {recent.length > 0 && (
        <Section title={t('directory.import.recent')}>
          {recent.map(({id, fileNames, status, createdAt}) => (
            <ListCard
              key={id}
              title={fileNames.join(', ')}
              lines={[time.dateTime(createdAt)]}
              chip={
                <StatusChip
                  tone={importTones[status]}
                  label={t(`directory.import.status.${status}`)}
                />
              }
              onPress={() => navigation.navigate('ImportDetail', {id})}
            />
          ))}
        </Section>
      )}
      <Section title={t('directory.import.columnsTitle')}>
        <Panel>
          {sheetKind.options.map(kind => (
            <View key={kind}>
              <Typography variant="strong">
                {t(`directory.import.kinds.${kind}`)}
              </Typography>
              <Typography selectable tone="muted">
                {t(`directory.import.columns.${kind}`)}
              </Typography>
            </View>
          ))}
          <Typography variant="caption" tone="muted">
            {t('directory.import.columnsHint')}
          </Typography>
        </Panel>
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  name: {flex: 1},
});
