import {Fragment, type ReactElement} from 'react';
import {Text} from 'react-native';
import {usePalette} from '../../../Components/theme/palette';
import type {Span} from '../../../Search';

interface Props {
  text: string;
  spans: Span[];
}

/** Goes inside a text, and marks the spans of it that matched. */
export function Highlighted({text, spans}: Props): ReactElement {
  const {ink, wash} = usePalette().tones.primary;
  return (
    <>
      {spans.map(({start, end}, at) => (
        <Fragment key={at}>
          {text.slice(spans[at - 1]?.end, start)}
          <Text style={{color: ink, backgroundColor: wash}}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(spans[spans.length - 1]?.end)}
    </>
  );
}
