import type { ViewStyle } from 'react-native';
import type { Theme } from '../../theme';

/** The look of a control that lies over the document. */
export const floatingLook = ({ colors }: Theme) =>
  ({
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    boxShadow: '0 2px 8px rgba(15,23,42,0.2)',
  } satisfies ViewStyle);
