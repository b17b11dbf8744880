import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {Loaded} from '../../Components/feedback/Loaded';
import {useDevice} from '../../Hooks/useServices';
import {useSession} from '../../Hooks/useSession';
import {useFileQuery} from '../../Services/fileService';

interface Props {
  url: string;
  /** True once the last page has been shown; false again if the viewer fails. */
  onReadToEnd?: (read: boolean) => void;
}

export function StoredPdf({url, onReadToEnd}: Props): ReactElement {
  const {t} = useTranslation();
  const {PdfView} = useDevice();
  const session = useSession();
  const query = useFileQuery(url);
  const pageCount = useRef(0);
  const [failed, setFailed] = useState(false);

  function showPage(page: number): void {
    // The native viewer keeps its touches to itself.
    session.touch();
    if (page === pageCount.current) onReadToEnd?.(true);
  }

  function load(pages: number): void {
    pageCount.current = pages;
    showPage(1);
  }

  function fail(): void {
    setFailed(true);
    onReadToEnd?.(false);
  }

  if (failed) {
    return (
      <EmptyState
        icon="file-alert-outline"
        tone="warning"
        title={t('leases.documents.unreadable')}
        action={{label: t('general.retry'), onPress: () => setFailed(false)}}
      />
    );
  }
  return (
    <Loaded query={query}>
      {({uri}) => (
        <PdfView
          uri={uri}
          onLoad={load}
          onPageShown={showPage}
          onError={fail}
        />
      )}
    </Loaded>
  );
}
