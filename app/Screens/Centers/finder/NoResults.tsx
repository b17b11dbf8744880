import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../Components/controls/ActionButton';
import {Typography} from '../../../Components/display/Typography';
import {EmptyState} from '../../../Components/feedback/EmptyState';
import {ScrollBody} from '../../../Components/layout/ScrollBody';
import {usePageMargins} from '../../../Components/layout/usePageMargins';
import {otherCentersWithMatch} from '../../../Search';
import type {Guide} from '../../../Services/Directory/guide';
import {CenterCard} from '../parts/CenterCard';
import type {Filters} from './useFilters';

interface Props {
  guide: Guide;
  filters: Filters;
  text: string;
}

const MOST_CENTERS_NAMED = 4;

export function NoResults({guide, filters, text}: Props): ReactElement {
  const {t} = useTranslation();
  const margins = usePageMargins();
  const center = guide.center(filters.centerId);
  const otherIds = new Set(
    center && otherCentersWithMatch(guide.index, text, filters.forSearch),
  );
  const clear = {label: t('search.filters.clear'), onPress: filters.clear};

  if (!center || otherIds.size === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon="store-search-outline"
          title={
            text ? t('search.none.title', {text}) : t('search.none.filtered')
          }
          message={t(
            filters.narrowed ? 'search.none.filteredHint' : 'search.none.hint',
          )}
          action={filters.narrowed ? clear : undefined}
        />
      </ScrollBody>
    );
  }

  return (
    <ScrollBody style={margins}>
      <View aria-live="polite">
        <Typography variant="heading">
          {t(
            filters.narrowed ? 'search.none.filteredHere' : 'search.none.here',
            {center: center.name},
          )}
        </Typography>
        <Typography tone="muted">
          {t('search.none.elsewhere', {count: otherIds.size})}
        </Typography>
      </View>
      {guide.centers
        .filter(({id}) => otherIds.has(id))
        .slice(0, MOST_CENTERS_NAMED)
        .map(other => (
          <CenterCard
            key={other.id}
            guide={guide}
            center={other}
            onPress={filters.visit}
          />
        ))}
      <ActionButton
        variant="secondary"
        compact
        label={t('search.none.everywhere')}
        onPress={() => filters.visit(undefined)}
      />
    </ScrollBody>
  );
}
