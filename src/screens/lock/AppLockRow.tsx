import { useTranslation } from 'react-i18next';
import SwitchRow from '../../components/common/SwitchRow';
import { useSheets } from '../../components/sheet/useSheets';
import { useServices, useWallet } from '../../store/hooks';
import { useAttempt } from '../shared/useAttempt';

export default function AppLockRow() {
  const { t } = useTranslation();
  const { lock } = useServices();
  const { showMessage } = useSheets();
  const { attempt } = useAttempt();
  const enabled = useWallet(state => state.records.settings.lockEnabled);

  async function change(on: boolean): Promise<void> {
    const action = on ? 'turnOn' : 'turnOff';
    const verdict = await lock[action](t(`lock.prompts.${action}`));
    if (verdict === 'failed' || (on && verdict === 'noPasscode')) {
      showMessage(
        t(`lock.setting.${verdict}.title`),
        t(`lock.setting.${verdict}.message`),
      );
    }
  }

  return (
    <SwitchRow
      label={t('lock.setting.label')}
      hint={t('lock.setting.hint')}
      value={enabled}
      onChange={on => attempt(() => change(on))}
    />
  );
}
