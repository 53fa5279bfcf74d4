import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../theme';
import PageScroll from './PageScroll';
import { makePageStyles } from './pageStyles';

type Props = { children: ReactNode };

/** A centred page that stands in front of the wallet, outside the navigator. */
export default function GatePage({ children }: Props) {
  const styles = useThemedStyles(makePageStyles);
  return (
    <SafeAreaView style={styles.ground}>
      <PageScroll contentContainerStyle={styles.centered}>
        {children}
      </PageScroll>
    </SafeAreaView>
  );
}
