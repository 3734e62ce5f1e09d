import {Image} from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Play from 'lucide-react-native/icons/play';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import {Icon} from '../../../components/Icon';
import {useViewableUri, type Viewable} from '../viewable';

interface Props {
  viewable: Viewable;
  label: string;
  width: number;
  onPress: () => void;
}

export function Thumbnail({viewable, label, width, onPress}: Props): ReactNode {
  const {data: uri, error} = useViewableUri(viewable, 'thumbnail');
  const size = {width, height: (width * 4) / 3};

  function content(): ReactNode {
    if (viewable.kind === 'video') return <Icon shape={Play} colour="accent" />;
    if (uri)
      return <Image source={{uri}} accessibilityLabel="" cachePolicy="memory" style={size} />;
    return (error || uri === null) && <Icon shape={error ? CloudOff : CloudUpload} colour="soft" />;
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={size}
      className="items-center justify-center overflow-hidden rounded-control border border-line bg-well active:opacity-70">
      {content()}
    </Pressable>
  );
}
