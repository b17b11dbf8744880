import {Trait, type SearchIndex} from '../Format/layout';
import type {StoreLocation} from '../models';

export function describeLocation(
  index: SearchIndex,
  row: number,
  location: number,
  floor: number,
): StoreLocation {
  const profile = index.locationProfiles.at(location);
  const traits = index.profileTraits.at(profile);
  return {
    name: index.nameOf(row),
    centerId: index.centerIds.at(index.floorCenters.at(floor)),
    floorId: index.floorIds.at(floor),
    unitCode: index.unitCodes.at(index.locationUnits.at(location)),
    categoryIds: index.categoriesByProfile
      .at(profile)
      .map(index.categoryIds.at),
    isService: (traits & Trait.service) !== 0,
    hasOwnHours: (traits & Trait.ownHours) !== 0,
  };
}
