import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Goes back from a screen that has nothing left to show, as soon as it is the one in front. */
export function useLeaveWhen(finished: boolean): void {
  const navigation = useNavigation();
  const leaves = useIsFocused() && finished;
  useEffect(() => {
    if (leaves) {
      navigation.goBack();
    }
  }, [leaves, navigation]);
}
