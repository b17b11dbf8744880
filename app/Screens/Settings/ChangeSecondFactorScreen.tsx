import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Typography} from '../../Components/display/Typography';
import {Loaded} from '../../Components/feedback/Loaded';
import {useToast} from '../../Components/feedback/useToast';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {
  useChooseFactorMutation,
  useConfirmFactorMutation,
  useFactorOfferQuery,
} from '../../Services/signInService';
import {EnrolmentSteps} from '../SignIn/Enrolment/EnrolmentSteps';

export function ChangeSecondFactorScreen({
  navigation,
}: ScreenProps<'ChangeSecondFactor'>): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const offer = useFactorOfferQuery({});
  const [chooseFactor] = useChooseFactorMutation();
  const [confirmFactor] = useConfirmFactorMutation();

  async function confirm({code}: {code: string}): Promise<void> {
    await confirmFactor({code}).unwrap();
    toast(t('settings.factor.done'));
    navigation.goBack();
  }

  return (
    <Loaded query={offer}>
      {({methods}) => (
        <EnrolmentSteps
          passwordKind="current"
          methods={methods}
          onChoose={({password, ...choice}) =>
            chooseFactor({...choice, currentPassword: password}).unwrap()
          }
          onProve={confirm}>
          <Typography tone="muted">{t('settings.factor.intro')}</Typography>
        </EnrolmentSteps>
      )}
    </Loaded>
  );
}
