import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {ActionButton} from '../../../Components/controls/ActionButton';
import {HeaderAction} from '../../../Components/controls/HeaderAction';
import {Typography} from '../../../Components/display/Typography';
import {useToast} from '../../../Components/feedback/useToast';
import {Panel} from '../../../Components/layout/Panel';
import {Row} from '../../../Components/layout/Row';
import {useDevice} from '../../../Hooks/useServices';

interface Props {
  totp: {key: string; uri: string};
}

/** A phone cannot scan itself, so the key comes as a link and as text too. */
export function AuthenticatorKey({totp}: Props): ReactElement {
  const {t} = useTranslation();
  const {links, copyText} = useDevice();
  const toast = useToast();

  function copy(): void {
    copyText(totp.key);
    toast(t('signIn.authenticator.copied'));
  }

  return (
    <>
      <Typography tone="muted">{t('signIn.authenticator.intro')}</Typography>
      <ActionButton
        compact
        variant="secondary"
        icon="open-in-new"
        label={t('signIn.authenticator.open')}
        onPress={() =>
          links
            .open(totp.uri)
            .catch(() => toast(t('signIn.authenticator.missing')))
        }
      />
      <Panel>
        <View
          accessible
          role="img"
          aria-label={t('signIn.authenticator.qr')}
          style={styles.qr}>
          <QRCode value={totp.uri} size={184} quietZone={16} />
        </View>
        <Row>
          <View style={styles.key}>
            <Typography variant="caption" tone="muted">
              {t('signIn.authenticator.key')}
            </Typography>
            <Typography selectable variant="strong">
              {totp.key.replace(/.{4}(?=.)/g, '$& ')}
            </Typography>
          </View>
          <HeaderAction
            icon="content-copy"
            label={t('signIn.authenticator.copy')}
            onPress={copy}
          />
        </Row>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  qr: {alignSelf: 'center'},
  key: {flex: 1},
});
