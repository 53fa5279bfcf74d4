import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DocumentFacts from '../../components/business/DocumentFacts';
import Button from '../../components/common/Button';
import PageScroll from '../../components/page/PageScroll';
import { useThemedStyles, type Theme } from '../../theme';
import type { DocumentWithStatus } from '../../types/records';
import ConnectedSummary from './ConnectedSummary';
import StoredFileView from './StoredFileView';

type Props = DocumentWithStatus & {
  /** In control mode, where it is read at arm's length and cannot be shared. */
  inspected?: boolean;
  children?: ReactNode;
};

/** The file above and its details below. Each scrolls by itself, so zooming never fights the page. */
export default function DocumentPanes({
  inspected,
  children,
  ...rated
}: Props) {
  const { t } = useTranslation();
  const styles = useThemedStyles(makeStyles);
  const [detailed, setDetailed] = useState(true);
  return (
    <>
      <View style={styles.file}>
        <StoredFileView
          document={rated.document}
          failureText={t(
            inspected ? 'control.cannotDisplay' : 'viewer.cannotDisplay',
          )}
        />
      </View>
      <View style={[styles.details, detailed && styles.open]}>
        <Button
          kind="quiet"
          glyph={detailed ? ChevronDown : ChevronUp}
          label={t(detailed ? 'document.enlarge' : 'document.shrink')}
          onPress={() => setDetailed(!detailed)}
        />
        {detailed && (
          <PageScroll tabIndex={0} contentContainerStyle={styles.content}>
            <ConnectedSummary {...rated} large={inspected} />
            <DocumentFacts document={rated.document} />
            {children}
          </PageScroll>
        )}
      </View>
    </>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    file: { flex: 5 },
    details: {
      borderTopWidth: 1,
      borderTopColor: colors.outline,
      backgroundColor: colors.raised,
    },
    open: { flex: 4 },
    content: { paddingTop: 0 },
  });
