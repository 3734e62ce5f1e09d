import {useEffect} from 'react';
import {hideToast} from '../../components/toast';
import {useNavigate} from '../../navigation/useNavigate';

/**
 * For a screen whose Undo must not outlive it: by the next screen its values may have been sent.
 * A parting toast survives if it is shown after the call that leaves.
 */
export function useToastEndsWithScreen(): void {
  const navigation = useNavigate();
  useEffect(() => navigation.addListener('blur', hideToast), [navigation]);
  useEffect(() => navigation.addListener('beforeRemove', hideToast), [navigation]);
}
