import {useEffect, useEffectEvent} from 'react';
import {useAppDispatch, useAppSelector} from '../../Redux/hooks';
import {userKnown} from '../../Redux/sessionSlice';
import {
  useProfileQuery,
  useSetPreferencesMutation,
} from '../../Services/profileService';
import {useOnline} from '../useOnline';
import {useSession, useUser} from '../useSession';

/** Follows changes to the user's role, and has their mail follow the app's language. */
export function useProfileSync(): void {
  const dispatch = useAppDispatch();
  const session = useSession();
  const {data: profile} = useProfileQuery({});

  useEffect(() => {
    if (!profile || session.ended) return;
    dispatch(userKnown(profile));
    void session.save({user: profile});
  }, [dispatch, profile, session]);

  const [setPreferences] = useSetPreferencesMutation();
  const {language, languagePicked} = useAppSelector(state => state.preferences);
  const online = useOnline();
  const user = useUser();
  // Not a reaction to the profile, or two phones of one user would take turns forever.
  const tellServer = useEffectEvent(() => {
    if (user.language !== language) void setPreferences({language});
  });

  useEffect(() => {
    if (online && languagePicked) tellServer();
  }, [online, languagePicked, language]);
}
