import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import {Chip} from '../../../components/Chip';
import {useNavigate} from '../../../navigation/useNavigate';
import {useSyncHeadline} from '../useSyncHeadline';

export function SyncChip(): ReactNode {
  const navigation = useNavigate();
  const {label, icon, tone} = useSyncHeadline();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => navigation.navigate('Sync')}
      className="min-h-[44px] justify-center active:opacity-70">
      <Chip onGradient label={label} icon={icon} tone={tone} />
    </Pressable>
  );
}
