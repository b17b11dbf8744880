import type {TenantRequest} from '@sanh/common/requests/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {FactRow} from '../../../Components/display/FactRow';
import {Typography} from '../../../Components/display/Typography';
import {Panel} from '../../../Components/layout/Panel';
import {Row} from '../../../Components/layout/Row';
import {useUser} from '../../../Hooks/useSession';
import {PhotoThumbnail} from '../../Shared/Photos/PhotoThumbnail';
import {photoTile} from '../../Shared/Photos/PickedPhoto';
import {RequestChips} from '../RequestChips';

interface Props {
  request: TenantRequest;
}

export function Summary({request}: Props): ReactElement {
  const {category, priority, photoUrls, assigneeName} = request;
  const {t} = useTranslation();
  const manages = useUser().role !== 'tenant';

  return (
    <Panel>
      <Row gap="xs" wrap>
        <RequestChips {...request} />
      </Row>
      <Typography role="heading" variant="title">
        {t(`requests.categories.${category}`)} · {request.unitCode}
      </Typography>
      <Typography selectable>{request.description}</Typography>
      {photoUrls.length > 0 && (
        <Row gap="sm" wrap>
          {photoUrls.map((url, index) => (
            <PhotoThumbnail
              key={index}
              photo={url}
              label={t('photos.numbered', {number: index + 1})}
              style={photoTile}
            />
          ))}
        </Row>
      )}
      <Divider />
      {manages && (
        <FactRow label={t('tenants.tenant')} value={request.tenantName} />
      )}
      <FactRow label={t('requests.center')} value={request.centerName} />
      <FactRow
        label={t('requests.priority')}
        value={t(`requests.priorities.${priority}`)}
      />
      {!!assigneeName && (
        <FactRow label={t('requests.assignee')} value={assigneeName} />
      )}
    </Panel>
  );
}
