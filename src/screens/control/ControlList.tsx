import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/common/Notice';
import Panel from '../../components/common/Panel';
import PageSections from '../../components/page/PageSections';
import type { Scope } from '../../rules/renewal';
import type { DocumentWithStatus } from '../../types/records';
import type { StackNavigation } from '../../types/routes';
import ConnectedSummary from '../shared/ConnectedSummary';
import { keyOfDocument } from '../shared/DocumentRow';
import { useFileCheck } from '../shared/useFileCheck';
import ControlHeader from './ControlHeader';
import JumpChips from './JumpChips';
import { useControlSections, type ControlSection } from './useControlSections';

/** With no document to focus, a keyboard could not scroll the list. */
const FOCUSABLE = { tabIndex: 0 };

/**
 * A virtualised list cannot scroll to a row that it has not measured. A chip therefore starts a new
 * list at its section, which is as quick for the 200th drone as for the first.
 */
export default function ControlList() {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const unchecked = useFileCheck();
  const sections = useControlSections(unchecked === null);

  const [jump, setJump] = useState<{ target: Scope; count: number }>({
    target: undefined,
    count: 0,
  });
  const jumpTo = (target: Scope) => setJump({ target, count: jump.count + 1 });
  const start = sections.findIndex(({ droneId }) => droneId === jump.target);

  const heights = useRef({ screen: Infinity, content: 0 }).current;
  const [long, setLong] = useState(false);
  function measure(part: keyof typeof heights, height: number): void {
    heights[part] = height;
    if (heights.screen > 0 && heights.content > heights.screen) {
      setLong(true);
    }
  }

  return (
    <>
      <PageSections<DocumentWithStatus, ControlSection>
        {...FOCUSABLE}
        key={jump.count}
        sections={sections.slice(Math.max(start, 0))}
        keyExtractor={keyOfDocument}
        onLayout={event => measure('screen', event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => measure('content', height)}
        renderRow={(row, { droneId }) => (
          <Panel
            onPress={() =>
              navigation.navigate('ControlDocument', {
                documentId: row.document.id,
              })
            }
          >
            <ConnectedSummary {...row} scope={droneId} large />
          </Panel>
        )}
        header={
          <ControlHeader
            onShowTop={start < 0 ? undefined : () => jumpTo(undefined)}
          />
        }
        blank={unchecked ?? <Notice tone="info" title={t('control.empty')} />}
      />
      {long && sections.length > 0 && <JumpChips onJump={jumpTo} />}
    </>
  );
}
