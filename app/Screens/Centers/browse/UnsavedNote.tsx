import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout} from '../../../Components/feedback/Callout';
import {useObserved} from '../../../Hooks/Directory/useObserved';
import {useServices} from '../../../Hooks/useServices';

export function UnsavedNote(): ReactNode {
  const {t} = useTranslation();
  const {unsaved} = useObserved(useServices().directory.status);
  return unsaved && <Callout tone="warning" message={t('search.unsaved')} />;
}
