import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {DetailLines} from '../../Components/display/DetailLines';
import {GlyphBadge} from '../../Components/display/GlyphBadge';
import {Typography} from '../../Components/display/Typography';
import {Row} from '../../Components/layout/Row';
import {usePalette} from '../../Components/theme/palette';
import {space} from '../../Components/theme/tokens';
import type {DirectAddress} from '../../Services/Outbox/entry';
import {Conversation} from './Conversation/Conversation';
import {useOtherSide} from './useOtherSide';

interface Props {
  address: DirectAddress;
}

export function DirectThread({address}: Props): ReactElement {
  const {surface, hairline} = usePalette();
  const {name, detail, icon} = useOtherSide(address.parties);
  return (
    <>
      <Row
        style={[
          styles.head,
          {backgroundColor: surface, borderColor: hairline},
        ]}>
        <GlyphBadge icon={icon} size={34} />
        <View style={styles.words}>
          <Typography role="heading" variant="strong" numberOfLines={2}>
            {name}
          </Typography>
          <DetailLines lines={[detail]} numberOfLines={1} />
        </View>
      </Row>
      <Conversation address={address} />
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
  },
  words: {flex: 1},
});
