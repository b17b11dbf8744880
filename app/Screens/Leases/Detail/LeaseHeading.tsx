import type {Lease} from '@sanh/common/leases/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DetailLines} from '../../../Components/display/DetailLines';
import {Typography} from '../../../Components/display/Typography';
import {Panel} from '../../../Components/layout/Panel';
import {Row} from '../../../Components/layout/Row';
import {LeaseChips} from '../LeaseChips';
import {premisesOf} from '../leaseLabels';

interface Props {
  lease: Lease;
}

export function LeaseHeading({lease}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Panel>
      <Row gap="xs" wrap>
        <LeaseChips lease={lease} />
      </Row>
      <View>
        <Typography role="heading" variant="title">
          {premisesOf(lease)}
        </Typography>
        <Typography>{lease.tenantName}</Typography>
        <DetailLines lines={[t('leases.numbered', {number: lease.number})]} />
      </View>
    </Panel>
  );
}
