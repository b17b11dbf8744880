import {
  sheetKind,
  type ImportReport,
  type Tally,
} from '@sanh/common/directory/importEndpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FactRow} from '../../../Components/display/FactRow';
import {Typography} from '../../../Components/display/Typography';
import {Callout} from '../../../Components/feedback/Callout';
import {Panel} from '../../../Components/layout/Panel';
import {Section} from '../../../Components/layout/Section';
import {useFormat} from '../../../Locales/useFormat';

interface Props {
  report: ImportReport;
}

/** What is overwritten deserves a closer look than what is new. */
const MOST_EXAMPLES = {added: 3, changed: 10};

export function ImportChanges({
  report: {tallies, ignored},
}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();

  function outcomeRow(
    tally: Tally,
    outcome: keyof Tally['examples'],
  ): ReactElement {
    const lines = tally.examples[outcome].slice(0, MOST_EXAMPLES[outcome]);
    const rest = tally[outcome] - lines.length;
    if (rest > 0) {
      lines.push(t('directory.import.more', {total: format.number(rest)}));
    }
    return (
      <View>
        <FactRow
          strong={tally[outcome] > 0}
          label={t(`directory.import.${outcome}`)}
          value={format.number(tally[outcome])}
        />
        {lines.map(line => (
          <Typography key={line} variant="caption" tone="muted">
            {line}
          </Typography>
        ))}
      </View>
    );
  }

  return (
    <>
      {ignored.length > 0 && (
        <Callout
          title={t('directory.import.ignored')}
          message={ignored.join('\n')}
        />
      )}
      {sheetKind.options.map(kind => {
        const tally = tallies[kind];
        return (
          tally && (
            <Section key={kind} title={t(`directory.import.kinds.${kind}`)}>
              <Panel>
                {outcomeRow(tally, 'added')}
                {outcomeRow(tally, 'changed')}
                <FactRow
                  label={t('directory.import.unchanged')}
                  value={format.number(tally.unchanged)}
                />
              </Panel>
            </Section>
          )
        );
      })}
    </>
  );
}
