import {invitationEndpoints} from '@sanh/common/accounts/enrolmentEndpoints';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Typography} from '../../Components/display/Typography';
import {SubmitButton} from '../../Components/forms/SubmitButton';
import {useCheckedForm} from '../../Components/forms/useCheckedForm';
import {Page} from '../../Components/layout/Page';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useAppDispatch} from '../../Redux/hooks';
import {beginSession} from '../../Redux/sessionThunks';
import {
  useAcceptInvitationMutation,
  useEnrolInvitedMutation,
  useOpenInvitationMutation,
} from '../../Services/signInService';
import {EnrolmentSteps} from './Enrolment/EnrolmentSteps';
import {MailedCodeField} from './MailedCodeField';

export function AcceptInvitationScreen({
  route,
}: ScreenProps<'AcceptInvitation'>): ReactElement {
  const linkedToken = route.params?.token ?? '';
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useCheckedForm(
    invitationEndpoints.open.input,
    {token: linkedToken},
    {link_expired: 'token'},
  );
  const [openInvitation, {data: invitation}] = useOpenInvitationMutation();
  const [enrol] = useEnrolInvitedMutation();
  const [accept] = useAcceptInvitationMutation();

  const open = (values: {token: string}): Promise<unknown> =>
    openInvitation(values).unwrap();
  const openLinked = useEffectEvent(form.submit(open));
  useEffect(() => {
    if (linkedToken) void openLinked();
  }, [linkedToken]);

  if (!invitation) {
    return (
      <Page plain>
        <Typography tone="muted">{t('signIn.invitation.intro')}</Typography>
        <MailedCodeField
          form={form}
          name="token"
          onSubmitEditing={form.submit(open)}
        />
        <SubmitButton
          form={form}
          label={t('general.continue')}
          onSubmit={open}
        />
      </Page>
    );
  }

  const {token} = form.getValues();
  return (
    <EnrolmentSteps
      passwordKind="new"
      methods={invitation.methods}
      onChoose={({method, phone}) => enrol({token, method, phone}).unwrap()}
      onProve={async proof =>
        dispatch(beginSession(await accept({token, ...proof}).unwrap()))
      }>
      <Typography role="heading" variant="title">
        {t('signIn.invitation.welcome', {name: invitation.displayName})}
      </Typography>
      <Typography tone="muted">
        {t('signIn.invitation.steps', {email: invitation.email})}
      </Typography>
    </EnrolmentSteps>
  );
}
