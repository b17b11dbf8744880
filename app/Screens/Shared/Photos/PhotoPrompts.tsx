import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LinkRow} from '../../../Components/controls/LinkRow';
import {Callout} from '../../../Components/feedback/Callout';
import {Spinner} from '../../../Components/feedback/Spinner';
import {useAttempt} from '../../../Components/feedback/useAttempt';
import {Sheet} from '../../../Components/layout/Sheet';
import {useDevice} from '../../../Hooks/useServices';
import type {PhotoPicker} from './usePhotoPicker';

interface Props {
  picker: PhotoPicker;
}

/** The choice of camera or gallery and, in place, why no photo came of it. */
export function PhotoPrompts({picker}: Props): ReactElement {
  const {step, problem, close, pickFrom} = picker;
  const {t} = useTranslation();
  const attempt = useAttempt();
  const {openSystemSettings} = useDevice();
  const settings = {
    label: t('general.openSettings'),
    onPress: () => attempt(openSystemSettings),
  };

  return (
    <>
      {problem && (
        <Callout
          tone="warning"
          message={t(`photos.${problem}`)}
          action={problem === 'failed' ? undefined : settings}
        />
      )}
      {/* It stays up beneath the picker, which iOS would drop with a closing modal. */}
      <Sheet
        visible={step !== 'closed'}
        title={t('photos.add')}
        onClose={close}>
        {step === 'working' ? (
          <Spinner />
        ) : (
          <View>
            <LinkRow
              icon="camera-outline"
              label={t('photos.camera')}
              onPress={() => pickFrom('camera')}
            />
            <LinkRow
              icon="image-multiple-outline"
              label={t('photos.gallery')}
              onPress={() => pickFrom('gallery')}
            />
          </View>
        )}
      </Sheet>
    </>
  );
}
