import type {Brand} from '@sanh/common/brands/endpoints';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActionButton} from '../../Components/controls/ActionButton';
import {Callout} from '../../Components/feedback/Callout';
import {useAttempt} from '../../Components/feedback/useAttempt';
import {useConfirm} from '../../Components/feedback/useConfirm';
import {ReasonSheet} from '../../Components/forms/ReasonSheet';
import {Row} from '../../Components/layout/Row';
import {useOnline} from '../../Hooks/useOnline';
import {
  useApproveBrandMutation,
  useRejectBrandMutation,
} from '../../Services/brandService';

interface Props {
  brand: Brand;
}

export function ReviewActions({brand}: Props): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const online = useOnline();
  const [approveBrand, {isLoading: approving}] = useApproveBrandMutation();
  const [rejectBrand] = useRejectBrandMutation();
  const [rejecting, setRejecting] = useState(false);
  // An edit that arrives live must not be approved unread.
  const [revision, setRevision] = useState(brand.revision);
  const {id, name} = brand;

  async function approve(): Promise<void> {
    const agreed = await confirm({
      title: t('brands.review.approveQuestion', {name}),
      message: t('brands.review.approveHint'),
      action: t('brands.review.approve'),
    });
    if (agreed) {
      await attempt(
        () => approveBrand({id, revision}).unwrap(),
        t('brands.review.approved'),
      );
    }
  }

  return (
    <>
      {revision === brand.revision ? (
        <Row>
          <ActionButton
            variant="danger"
            label={t('brands.review.reject')}
            disabled={!online}
            onPress={() => setRejecting(true)}
            style={styles.half}
          />
          <ActionButton
            label={t('brands.review.approve')}
            disabled={!online}
            busy={approving}
            onPress={approve}
            style={styles.half}
          />
        </Row>
      ) : (
        <Callout
          tone="warning"
          message={t('errors.brand_changed')}
          action={{
            label: t('brands.review.readAgain'),
            onPress: () => setRevision(brand.revision),
          }}
        />
      )}
      <ReasonSheet
        danger
        visible={rejecting}
        title={t('brands.review.rejectTitle')}
        label={t('brands.review.note')}
        action={t('brands.review.reject')}
        onSubmit={note => rejectBrand({id, revision, note}).unwrap()}
        onClose={() => setRejecting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({half: {flex: 1}});
