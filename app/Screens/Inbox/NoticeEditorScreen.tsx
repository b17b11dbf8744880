import {role} from '@sanh/common/accounts/models';
import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import {noticeEndpoints, noticeType} from '@sanh/common/inbox/endpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../Components/feedback/useToast';
import {ChoiceField} from '../../Components/forms/ChoiceField';
import {SubmitButton} from '../../Components/forms/SubmitButton';
import {TextField} from '../../Components/forms/TextField';
import {useCheckedForm} from '../../Components/forms/useCheckedForm';
import {useDiscardGuard} from '../../Components/forms/useDiscardGuard';
import {Page} from '../../Components/layout/Page';
import {Section} from '../../Components/layout/Section';
import {useDraft} from '../../Hooks/useDraft';
import {useUser} from '../../Hooks/useSession';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {usePublishNoticeMutation} from '../../Services/inboxService';
import {CentersField} from '../Shared/CentersField';
import {useAudienceText} from './useAudienceText';

export function NoticeEditorScreen({
  navigation,
}: ScreenProps<'NoticeEditor'>): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const audienceText = useAudienceText();
  const user = useUser();
  const mayAddressAll = user.role === 'executive';
  const [publishNotice] = usePublishNoticeMutation();
  const form = useCheckedForm(noticeEndpoints.publish.input, {
    type: 'announcement',
    audience: {
      roles: [],
      centerIds: user.centerIds.length === 1 ? user.centerIds : [],
    },
  });
  useDraft('notice', form);
  useDiscardGuard(form);

  async function publish(
    notice: CheckedInputOf<typeof noticeEndpoints.publish>,
  ): Promise<void> {
    await publishNotice(notice).unwrap();
    toast(t('inbox.editor.published'));
    navigation.goBack();
  }

  return (
    <Page
      plain
      footer={
        <SubmitButton
          form={form}
          label={t('inbox.editor.publish')}
          ask={({audience}) => ({
            title: t('inbox.editor.question'),
            message: t('inbox.editor.summary', audienceText(audience)),
            action: t('inbox.editor.publish'),
          })}
          onSubmit={publish}
        />
      }>
      <ChoiceField
        form={form}
        name="type"
        label={t('inbox.type')}
        options={noticeType.options.map(value => ({
          value,
          label: t(`inbox.types.${value}`),
        }))}
      />
      <TextField
        form={form}
        name="titleVi"
        icon="format-title"
        label={t('inbox.editor.titleVi')}
      />
      <TextField
        form={form}
        name="bodyVi"
        icon="text"
        multiline
        label={t('inbox.editor.bodyVi')}
      />
      <TextField
        form={form}
        name="titleEn"
        icon="format-title"
        label={t('inbox.editor.titleEn')}
      />
      <TextField
        form={form}
        name="bodyEn"
        icon="text"
        multiline
        label={t('inbox.editor.bodyEn')}
      />
      <Section title={t('inbox.audience')}>
        <ChoiceField
          multiple
          form={form}
          name="audience.roles"
          label={t('inbox.roles')}
          hint={t('inbox.editor.rolesHint')}
          options={role.options.map(value => ({
            value,
            label: t(`accounts.roles.${value}`),
          }))}
        />
        <CentersField
          form={form}
          name="audience.centerIds"
          placeholder={mayAddressAll ? t('inbox.allCenters') : undefined}
        />
      </Section>
    </Page>
  );
}
