import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Loaded} from '../../Components/feedback/Loaded';
import {useToast} from '../../Components/feedback/useToast';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {
  useOperatorQuery,
  useSaveOperatorMutation,
} from '../../Services/tenantService';
import {LegalEntityForm} from './LegalEntityForm';

export function OperatorDetailsScreen({
  navigation,
}: ScreenProps<'OperatorDetails'>): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const query = useOperatorQuery({});
  const [saveOperator] = useSaveOperatorMutation();
  return (
    <Loaded query={query}>
      {({operator}) => (
        <LegalEntityForm
          draftName="operator"
          initial={operator}
          onSave={async details => {
            await saveOperator(details).unwrap();
            toast(t('general.saved'));
            navigation.goBack();
          }}
        />
      )}
    </Loaded>
  );
}
