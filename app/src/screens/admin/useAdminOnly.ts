import {belongsTo} from '@plumbline/core';
import {useEffect} from 'react';
import {useMe} from '../../hooks/me';
import {useOnScreen} from '../../hooks/useOnScreen';
import {useNavigate} from '../../navigation/useNavigate';

/** Leaves an admin's screen once the role has been passed on, from this phone or another. */
export function useAdminOnly(): void {
  const navigation = useNavigate();
  const isAdmin = belongsTo(useMe().profile, 'admin');
  const onScreen = useOnScreen();
  useEffect(() => {
    if (onScreen && !isAdmin) navigation.popToTop();
  }, [navigation, onScreen, isAdmin]);
}
