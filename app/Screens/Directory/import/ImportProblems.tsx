import type {ImportReport} from '@sanh/common/directory/importEndpoints';
import {importProblemText} from '@sanh/common/directory/importProblems';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Typography} from '../../../Components/display/Typography';
import {Panel} from '../../../Components/layout/Panel';
import {Section} from '../../../Components/layout/Section';
import {useFormat} from '../../../Locales/useFormat';
import {useLanguage} from '../../../Locales/useLanguage';

interface Props {
  report: ImportReport;
}

export function ImportProblems({
  report: {problems, problemCount},
}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const files = [...new Set(problems.map(problem => problem.file))];

  return (
    <>
      {files.map(file => (
        <Section key={file} title={file}>
          <Panel>
            {problems
              .filter(problem => problem.file === file)
              .map((problem, index) => (
                <View key={index}>
                  {!!problem.row && (
                    <Typography variant="label" tone="danger">
                      {t(
                        problem.column
                          ? 'directory.import.cell'
                          : 'directory.import.row',
                        {row: problem.row, column: problem.column},
                      )}
                    </Typography>
                  )}
                  <Typography selectable>
                    {importProblemText(problem, language)}
                  </Typography>
                </View>
              ))}
          </Panel>
        </Section>
      ))}
      {problemCount > problems.length && (
        <Typography centered tone="muted">
          {t('directory.import.more', {
            total: format.number(problemCount - problems.length),
          })}
        </Typography>
      )}
    </>
  );
}
