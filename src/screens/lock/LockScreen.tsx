import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';
import BlankSlate from '../../components/common/BlankSlate';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import GatePage from '../../components/page/GatePage';
import { useUnlocking } from './useUnlocking';

export default function LockScreen() {
  const { t } = useTranslation();
  const { means, unlock, turnOff } = useUnlocking();

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') {
      return undefined;
    }
    // The newest listener is asked first, so the screens underneath never hear the press.
    const listener = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => listener.remove();
  }, []);

  return (
    <GatePage>
      <BlankSlate
        glyph={Lock}
        heading={1}
        title={t('lock.title')}
        message={means === 'biometrics' ? t('lock.message') : undefined}
      >
        {means !== 'biometrics' && (
          <Notice
            tone="warning"
            title={t('lock.unavailable')}
            message={t(
              means === 'none' ? 'lock.noPasscode' : 'lock.passcodeWorks',
            )}
          />
        )}
        {means === 'none' && (
          <Button label={t('lock.turnOff')} onPress={turnOff} />
        )}
        <Button
          kind={means === 'none' ? 'outline' : 'main'}
          label={t(means === 'passcode' ? 'lock.usePasscode' : 'lock.unlock')}
          onPress={unlock}
        />
      </BlankSlate>
    </GatePage>
  );
}
