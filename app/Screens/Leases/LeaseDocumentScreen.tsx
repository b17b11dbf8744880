import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../Components/controls/ActionButton';
import {useAttempt} from '../../Components/feedback/useAttempt';
import {Page} from '../../Components/layout/Page';
import {useDevice} from '../../Hooks/useServices';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useFileQuery} from '../../Services/fileService';
import {StoredPdf} from './StoredPdf';

export function LeaseDocumentScreen({
  route,
}: ScreenProps<'LeaseDocument'>): ReactElement {
  const {t} = useTranslation();
  const {url} = route.params;
  const device = useDevice();
  const attempt = useAttempt();
  const {currentData: file} = useFileQuery(url);
  return (
    <Page
      scroll={false}
      footer={
        file && (
          <ActionButton
            variant="secondary"
            icon="share-variant-outline"
            label={t('leases.documents.share')}
            onPress={() => attempt(() => device.files.share(file))}
          />
        )
      }>
      <StoredPdf key={url} url={url} />
    </Page>
  );
}
