import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, useThemedStyles, type Theme } from '../../theme';
import Typography from '../common/Typography';
import { floatingLook } from './floating';
import OpeningCover from './OpeningCover';
import type { OpenPdf, PdfPagesHandle } from './pdfContract';
import PdfPages from './PdfPages';
import ThumbnailStrip from './ThumbnailStrip';

type Props = { uri: string; label: string; onFail(): void };

export default function PdfReader({ uri, label, onFail }: Props) {
  const { t } = useTranslation();
  const styles = useThemedStyles(makeStyles);
  const pages = useRef<PdfPagesHandle>(null);
  const [pdf, setPdf] = useState<OpenPdf>();
  const [page, setPage] = useState(1);
  const showPage = useCallback(
    (chosen: number) => pages.current?.showPage(chosen),
    [],
  );

  return (
    <>
      <View style={styles.pages}>
        <PdfPages
          ref={pages}
          uri={uri}
          label={label}
          onOpen={setPdf}
          onPage={setPage}
          onFail={onFail}
        />
        {pdf ? (
          <View style={styles.corner}>
            <Typography variant="eyebrow" style={styles.position}>
              {t('viewer.position', { page, total: pdf.pageCount })}
            </Typography>
          </View>
        ) : (
          <OpeningCover />
        )}
      </View>
      {pdf && pdf.pageCount > 1 && (
        <ThumbnailStrip pdf={pdf} current={page} onChoose={showPage} />
      )}
    </>
  );
}

const makeStyles = (theme: Theme) =>
  StyleSheet.create({
    pages: { flex: 1 },
    corner: {
      position: 'absolute',
      left: theme.space.xxl,
      // Leaves room for the zoom buttons when the text is large.
      right: 2 * TOUCH_TARGET + theme.space.xxl + theme.space.sm,
      bottom: theme.space.sm,
      minHeight: TOUCH_TARGET,
      alignItems: 'flex-start',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    position: {
      paddingHorizontal: theme.space.md,
      paddingVertical: 6,
      borderRadius: theme.radius.group,
      ...floatingLook(theme),
    },
  });
