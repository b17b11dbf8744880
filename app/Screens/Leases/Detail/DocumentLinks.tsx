import type {LeaseDocument} from '@sanh/common/leases/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkRow} from '../../../Components/controls/LinkRow';
import {Panel} from '../../../Components/layout/Panel';
import {useAppNavigation} from '../../../Navigation/useAppNavigation';

interface Props {
  documents: LeaseDocument[];
  /** Called before a document opens. */
  onLeave?: () => void;
}

const icons = {
  contract: 'file-document-outline',
  annex: 'paperclip',
  signed_copy: 'file-certificate-outline',
} as const;

export function DocumentLinks({documents, onLeave}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Panel divided>
      {documents.map(({id, kind, name, fileUrl}) => (
        <LinkRow
          key={id}
          icon={icons[kind]}
          label={t(`leases.documents.${kind}`)}
          hint={name}
          onPress={() => {
            onLeave?.();
            navigation.navigate('LeaseDocument', {url: fileUrl});
          }}
        />
      ))}
    </Panel>
  );
}
