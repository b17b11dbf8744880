import {Trait, type SearchIndex} from '../Format/layout';
import {listAt} from '../Format/lists';
import type {StoreLocation} from '../models';

export function describeLocation(
  index: SearchIndex,
  row: number,
  location: number,
): StoreLocation {
  const floor = index.floorsByRow.values.at(location);
  const profile = index.locationProfiles.at(location);
  const traits = index.profileTraits.at(profile);
  return {
    name: index.names.at(row),
    centerId: index.centerIds.at(index.floorCenters.at(floor)),
    floorId: index.floorIds.at(floor),
    unitCode: index.unitCodes.at(index.locationUnits.at(location)),
    categoryIds: listAt(index.categoriesByProfile, profile).map(
      index.categoryIds.at,
    ),
    isService: (traits & Trait.service) !== 0,
    hasOwnHours: (traits & Trait.ownHours) !== 0,
  };
}
