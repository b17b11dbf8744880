import {excerpt} from '@sanh/common/rules/text';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Typography} from '../../../Components/display/Typography';
import {Panel} from '../../../Components/layout/Panel';
import {Section} from '../../../Components/layout/Section';

interface Props {
  text: string;
}

const EXCERPT_LENGTH = 240;

export function Clauses({text}: Props): ReactElement {
  const {t} = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const opening = useMemo(() => excerpt(text, EXCERPT_LENGTH), [text]);
  const toggle = {
    label: t(expanded ? 'leases.detail.showLess' : 'general.seeAll'),
    onPress: () => setExpanded(!expanded),
  };
  return (
    <Section
      title={t('leases.terms.clauses')}
      action={opening === text ? undefined : toggle}>
      <Panel>
        <Typography selectable>{expanded ? text : opening}</Typography>
      </Panel>
    </Section>
  );
}
