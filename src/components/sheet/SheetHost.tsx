import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Inert from '../common/Inert';
import Sheet from './Sheet';
import { useFocusReturn } from './useFocusReturn';

type Content<T> = (close: (result?: T) => void) => ReactNode;

/** Shows a sheet and gives what it was closed with, or undefined when it was dismissed. */
export type Present = <T>(
  label: string,
  content: Content<T>,
  options?: { until: Promise<unknown> },
) => Promise<T | undefined>;

export const SheetContext = createContext<Present>(() =>
  Promise.reject(new Error('A sheet needs a SheetHost')),
);

type Shown = { key: number; sheet: ReactNode };

type Props = {
  /** Takes the open sheet away and holds new ones back. Their questions stay unanswered. */
  suspended?: boolean;
  children: ReactNode;
};

/** Shows sheets over its children, one at a time, in the order asked for. */
export default function SheetHost({ suspended, children }: Props) {
  const [waiting, setWaiting] = useState<readonly Shown[]>([]);
  const lastKey = useRef(0);

  const present = useCallback<Present>(
    (label, content, options) =>
      new Promise(resolve => {
        const key = ++lastKey.current;
        const close: Parameters<typeof content>[0] = result => {
          setWaiting(sheets => sheets.filter(shown => shown.key !== key));
          resolve(result);
        };
        const dismiss = () => close();
        options?.until.then(dismiss, dismiss);
        const sheet = (
          <Sheet
            key={key}
            label={label}
            onDismiss={options ? undefined : dismiss}
          >
            {content(close)}
          </Sheet>
        );
        Keyboard.dismiss();
        setWaiting(sheets => [...sheets, { key, sheet }]);
      }),
    [],
  );

  const front = suspended ? undefined : waiting[0];
  useFocusReturn(front !== undefined);
  return (
    <SheetContext value={present}>
      <View style={styles.host}>
        <Inert active={front !== undefined}>{children}</Inert>
        {front?.sheet}
      </View>
    </SheetContext>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
