import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Action} from '../controls/Action';
import {ActionButton} from '../controls/ActionButton';
import {Typography} from '../display/Typography';
import {space} from '../theme/tokens';
import {Row} from './Row';

interface Props {
  title: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({title, action, children}: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Row>
        <Typography role="heading" variant="heading" style={styles.title}>
          {title}
        </Typography>
        {action && (
          <ActionButton {...action} variant="quiet" style={styles.action} />
        )}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: space.md, paddingTop: space.sm},
  title: {flex: 1},
  action: {
    maxWidth: '55%',
    marginVertical: -space.md,
    marginRight: -space.md,
    paddingHorizontal: space.md,
  },
});
