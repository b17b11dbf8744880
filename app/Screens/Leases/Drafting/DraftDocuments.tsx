import type {StoredFile} from '@sanh/common/files/endpoints';
import type {Lease} from '@sanh/common/leases/models';
import {MAX_ANNEXES} from '@sanh/common/leases/rules';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HeaderAction} from '../../../Components/controls/HeaderAction';
import {LinkRow} from '../../../Components/controls/LinkRow';
import {TappableRow} from '../../../Components/controls/TappableRow';
import {Callout} from '../../../Components/feedback/Callout';
import {Spinner} from '../../../Components/feedback/Spinner';
import {useConfirm} from '../../../Components/feedback/useConfirm';
import {Panel} from '../../../Components/layout/Panel';
import {Row} from '../../../Components/layout/Row';
import {Section} from '../../../Components/layout/Section';
import {useOnline} from '../../../Hooks/useOnline';
import {useFailureText} from '../../../Locales/useFailureText';
import {toFailure, type Failure} from '../../../Models/Failure';
import {useAppNavigation} from '../../../Navigation/useAppNavigation';
import {previewUrl} from '../../../Services/leaseService';
import {useAttachToLeaseMutation} from '../../../Services/leaseService';
import {usePdfUpload} from './usePdfUpload';

interface Attachments {
  contract: StoredFile | null;
  annexes: StoredFile[];
}

interface Props extends Attachments {
  lease: Lease;
}

export function DraftDocuments({lease, ...attached}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const confirm = useConfirm();
  const failureText = useFailureText();
  const {pickAndUpload, uploading} = usePdfUpload();
  const [attach, {isLoading}] = useAttachToLeaseMutation();
  const [failure, setFailure] = useState<Failure>();
  const {contract, annexes} = attached;
  const disabled = !online || uploading || isLoading;
  const badCharacter = failure?.fields?.annexUrls?.detail;

  /** `decide` answers null when the user backs out. */
  async function change(
    decide: () => Promise<Partial<Attachments> | null>,
  ): Promise<void> {
    setFailure(undefined);
    try {
      const changes = await decide();
      if (!changes) return;
      const next = {...attached, ...changes};
      await attach({
        id: lease.id,
        version: lease.version,
        contractUrl: next.contract?.url ?? null,
        annexUrls: next.annexes.map(({url}) => url),
      }).unwrap();
    } catch (error) {
      setFailure(toFailure(error));
    }
  }

  function fileRow(
    label: string,
    {url, name}: StoredFile,
    without: Partial<Attachments>,
  ): ReactElement {
    const title = t('leases.documents.remove', {name});
    const question = {
      title: `${title}?`,
      action: t('general.remove'),
      danger: true,
    };
    return (
      <Row key={url} gap="xs">
        <View style={styles.link}>
          <LinkRow
            icon="paperclip"
            label={label}
            hint={name}
            onPress={() => navigation.navigate('LeaseDocument', {url})}
          />
        </View>
        <HeaderAction
          icon="trash-can-outline"
          tone="danger"
          label={title}
          disabled={disabled}
          onPress={() =>
            change(async () => ((await confirm(question)) ? without : null))
          }
        />
      </Row>
    );
  }

  function uploadRow(
    label: string,
    withFile: (file: StoredFile) => Partial<Attachments>,
  ): ReactElement {
    return (
      <TappableRow
        icon="upload-outline"
        tone="primary"
        label={label}
        disabled={disabled}
        onPress={() =>
          change(() => pickAndUpload().then(file => file && withFile(file)))
        }
      />
    );
  }

  return (
    <Section title={t('leases.documents.title')}>
      <Panel divided>
        {contract ? (
          fileRow(t('leases.documents.contract'), contract, {contract: null})
        ) : (
          <LinkRow
            icon="file-eye-outline"
            label={t('leases.documents.preview')}
            hint={t('leases.documents.generated')}
            onPress={() =>
              navigation.navigate('LeaseDocument', {url: previewUrl(lease)})
            }
          />
        )}
        {annexes.map(annex =>
          fileRow(t('leases.documents.annex'), annex, {
            annexes: annexes.filter(other => other !== annex),
          }),
        )}
        {!contract &&
          uploadRow(t('leases.documents.useOwn'), file => ({contract: file}))}
        {annexes.length < MAX_ANNEXES &&
          uploadRow(t('leases.documents.addAnnex'), file => ({
            annexes: [...annexes, file],
          }))}
      </Panel>
      {uploading && <Spinner size="small" />}
      {failure && (
        <Callout
          tone="danger"
          message={
            badCharacter
              ? t('leases.documents.rename', {character: badCharacter})
              : failureText(failure)
          }
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  link: {flex: 1},
});
