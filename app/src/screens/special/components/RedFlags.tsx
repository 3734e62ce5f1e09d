import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Fragment, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Rows} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {Notice} from '../../../components/States';
import {Text} from '../../../components/Text';

const GROUP_TONES = {urgent: 'severe', refer: 'mild'} as const;

/** The signs that outrank every test, a tap away. */
export function RedFlags(): ReactNode {
  const {t} = useTranslation('special');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="tinted"
        icon={TriangleAlert}
        label={t('redFlags.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('redFlags.title')} onClose={() => setOpen(false)}>
          {Object.entries(GROUP_TONES).map(([group, tone]) => (
            <Fragment key={group}>
              <Notice tone={tone} text={t(`redFlags.${group}.title`)} />
              <Rows>
                {t(`redFlags.${group}.signs`)
                  .split('\n')
                  .map(sign => (
                    <Text key={sign} className="py-2">
                      {sign}
                    </Text>
                  ))}
              </Rows>
            </Fragment>
          ))}
        </Sheet>
      )}
    </>
  );
}
