import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useThemedStyles } from '../../theme';
import { makePageStyles } from './pageStyles';

type Props = ScrollViewProps & { ref?: Ref<ScrollView> };

export default function PageScroll({ contentContainerStyle, ...rest }: Props) {
  const styles = useThemedStyles(makePageStyles);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...rest}
    />
  );
}
