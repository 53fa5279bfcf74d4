import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import HoldButton from '../../components/common/HoldButton';
import Notice from '../../components/common/Notice';
import Waiting from '../../components/common/Waiting';
import Page from '../../components/page/Page';
import PageFooter from '../../components/page/PageFooter';
import PageList from '../../components/page/PageList';
import { inspectionList } from '../../rules/inspectionList';
import { useServices, useWallet } from '../../store/hooks';
import { selectRatedByDrone } from '../../store/selectors/documents';
import { selectDrones } from '../../store/selectors/drones';
import type { StackProps } from '../../types/routes';
import ControlHeader from './ControlHeader';
import InspectedRow from './InspectedRow';
import { useAllFilesCheck } from './useAllFilesCheck';

/** With no document to focus, a keyboard could not scroll the list. */
const FOCUSABLE = { tabIndex: 0 };

export default function ControlModeScreen({
  navigation,
}: StackProps<'ControlMode'>) {
  const { t } = useTranslation();
  const { controlMode, lock } = useServices();
  const locked = useWallet(state => state.surroundings.lock.locked);
  const drones = useWallet(selectDrones);
  const byDrone = useWallet(selectRatedByDrone);
  const check = useAllFilesCheck();
  const rows = useMemo(
    () => (check.state === 'done' ? inspectionList(drones, byDrone) : []),
    [byDrone, check.state, drones],
  );

  // This screen stays mounted under its viewer, which so stays bright too.
  useEffect(
    () => (locked ? undefined : controlMode.lightScreen()),
    [controlMode, locked],
  );

  const leaving = useRef(false);
  usePreventRemove(true, ({ data }) => {
    if (leaving.current) {
      navigation.dispatch(data.action);
    }
  });

  // A crash that takes this screen down must not open the rest of the wallet either.
  useEffect(
    () => () => {
      if (!leaving.current) {
        lock.afterControlMode();
      }
    },
    [lock],
  );

  function exit(): void {
    leaving.current = true;
    // First, so that Home is never drawn for whoever holds the phone.
    lock.afterControlMode();
    navigation.popToTop();
  }

  const blank = {
    running: <Waiting label={t('control.checking')} />,
    done: <Notice tone="info" title={t('control.empty')} />,
    failed: (
      <Notice
        tone="danger"
        title={t('control.checkFailed.title')}
        message={t('control.checkFailed.message')}
      >
        <Button kind="outline" label={t('common.retry')} onPress={check.run} />
      </Notice>
    ),
  };

  return (
    <Page title={t('control.title')} back={false}>
      <PageList
        {...FOCUSABLE}
        data={rows}
        renderRow={row => <InspectedRow row={row} />}
        header={<ControlHeader />}
        blank={blank[check.state]}
      />
      <PageFooter>
        <HoldButton
          label={t('control.exit')}
          actionLabel={t('control.exitAction')}
          onHeld={exit}
        />
      </PageFooter>
    </Page>
  );
}
