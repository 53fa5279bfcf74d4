import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import HoldButton from '../../components/common/HoldButton';
import Notice from '../../components/common/Notice';
import Page from '../../components/page/Page';
import PageFooter from '../../components/page/PageFooter';
import PageList from '../../components/page/PageList';
import { inspectionList } from '../../rules/inspectionList';
import { useServices, useWallet } from '../../store/hooks';
import { selectDocumentsByDrone } from '../../store/selectors/documents';
import { selectDrones } from '../../store/selectors/drones';
import type { StackProps } from '../../types/routes';
import { useFileCheck } from '../shared/useFileCheck';
import ControlHeader from './ControlHeader';
import InspectedRow from './InspectedRow';

/** With no document to focus, a keyboard could not scroll the list. */
const FOCUSABLE = { tabIndex: 0 };

export default function ControlModeScreen({
  navigation,
}: StackProps<'ControlMode'>) {
  const { t } = useTranslation();
  const { controlMode, lock } = useServices();
  const locked = useWallet(state => state.deviceState.lock.locked);
  const drones = useWallet(selectDrones);
  const byDrone = useWallet(selectDocumentsByDrone);
  const unchecked = useFileCheck();
  const checked = unchecked === null;
  const rows = useMemo(
    () => (checked ? inspectionList(drones, byDrone) : []),
    [byDrone, checked, drones],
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

  return (
    <Page title={t('control.title')} back={false}>
      <PageList
        {...FOCUSABLE}
        data={rows}
        renderRow={row => <InspectedRow row={row} />}
        header={<ControlHeader />}
        blank={unchecked ?? <Notice tone="info" title={t('control.empty')} />}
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
