import {memo, useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import type {Action} from '../../../Components/controls/Action';
import {Section} from '../../../Components/layout/Section';
import {usePageMargins} from '../../../Components/layout/usePageMargins';
import {space} from '../../../Components/theme/tokens';
import type {Whereabouts} from '../../../Hooks/Directory/useWhereabouts';
import {useAppNavigation} from '../../../Navigation/useAppNavigation';
import type {LandingProps} from '../finder/Finder';
import {CenterCard} from '../parts/CenterCard';
import {LocationProblem} from '../parts/LocationProblem';
import {Shortcuts} from './Shortcuts';
import {UnsavedNote} from './UnsavedNote';

/** The Centers tab before anything is typed. */
export const Browse = memo(function Browse(props: LandingProps): ReactElement {
  const {guide, centerId, whereabouts} = props;
  const remembered = guide.center(centerId);
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const margins = usePageMargins();
  const open = useCallback(
    (id: string) => navigation.navigate('CenterDetail', {id}),
    [navigation],
  );

  function sorting({position, locating, locate, forget}: Whereabouts): Action {
    return position
      ? {
          label: t('search.location.byName'),
          icon: 'sort-alphabetical-ascending',
          onPress: forget,
        }
      : {
          label: t('search.location.nearestCenter'),
          icon: 'crosshairs-gps',
          busy: locating,
          onPress: locate,
        };
  }

  return (
    <FlatList
      data={guide.centers}
      renderItem={({item}) => (
        <CenterCard guide={guide} center={item} onPress={open} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <UnsavedNote />
          {remembered && (
            <CenterCard guide={guide} center={remembered} onPress={open} />
          )}
          <Shortcuts {...props} />
          <Section
            title={t('search.centers')}
            action={whereabouts && sorting(whereabouts)}>
            <LocationProblem problem={whereabouts?.problem} />
          </Section>
        </View>
      }
      // Enough to overflow a tall phone; more would hold up the first keystrokes.
      initialNumToRender={6}
      maxToRenderPerBatch={3}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[margins, styles.cards]}
    />
  );
});

const styles = StyleSheet.create({
  header: {gap: space.xs},
  cards: {gap: space.md, paddingTop: space.xs},
});
