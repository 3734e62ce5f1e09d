import Share from 'lucide-react-native/icons/share';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {showFailure} from '../../../components/toast';
import type {LiveBoard} from '../../../hooks/classes';
import {useEveryMinute} from '../../../hooks/useEveryMinute';
import {useDevice} from '../../../native/device';

export function CodeCard({
  board: {
    session: {code, expiresAt},
    serverLeadMs,
  },
}: {
  board: LiveBoard;
}): ReactNode {
  const {t} = useTranslation('classroom');
  const {shareText} = useDevice();
  const minutesLeft = useEveryMinute(now =>
    Math.max(0, Math.ceil((Date.parse(expiresAt) - now - serverLeadMs) / 60_000)),
  );
  return (
    <Card className="flex-row items-center">
      <View className="flex-1">
        <Text variant="caption">
          {t('code.closesIn', {hours: Math.floor(minutesLeft / 60), minutes: minutesLeft % 60})}
        </Text>
        <Text
          selectable
          variant="hero"
          colour="accent"
          allowFontScaling={false}
          style={{fontSize: 42, lineHeight: 52, letterSpacing: 6}}>
          {code}
        </Text>
      </View>
      <IconButton
        variant="tinted"
        icon={Share}
        label={t('code.share')}
        onPress={() => shareText(t('code.invitation', {code})).catch(showFailure)}
      />
    </Card>
  );
}
