import {NavigationContext} from '@react-navigation/native';
import {use, useEffect, useEffectEvent} from 'react';

/** A modal would otherwise cover the screen that a link or a reminder opens. */
export const useCloseOnBlur = (isOpen: boolean, onClose: () => void): void => {
  const navigation = use(NavigationContext);
  const handleBlur = useEffectEvent(onClose);
  useEffect(() => {
    if (isOpen) {
      return navigation?.addListener('blur', () => handleBlur());
    }
  }, [isOpen, navigation]);
};
